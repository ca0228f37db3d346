import {
  familySchema,
  getFamilyEndpoint,
  type Family,
  type Sharing,
  type SyncRecord,
} from '@baby-tracker/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiError } from '../../api/api-client';
import type { LocalValue } from '../../database/local-value';
import { useAccount } from '../account/use-account';
import { getLocalQueryKey } from '../account/use-local-query';
import { useLocalValue } from '../account/use-local-value';
import { getServerQueryKey, useServerQuery } from '../account/use-server-query';

const CACHED_FAMILY: LocalValue<Family> = {
  key: 'family',
  schema: familySchema,
  defaultValue: { caregivers: [], inviters: [] },
};

export function getPersonName({ displayName, email }: Sharing): string {
  return displayName || email.slice(0, email.indexOf('@'));
}

export function findOpenInvitation(family: Family | undefined): Sharing | undefined {
  return family?.inviters.find(({ isAccepted }) => !isAccepted);
}

export function useFamily(): UseQueryResult<Family, ApiError> {
  const { store } = useAccount();
  const query = useServerQuery(getFamilyEndpoint, {}, { refetchOn: ['account_changed'] });
  const family = query.data;

  useEffect(() => {
    if (family !== undefined) {
      // The next response writes the cache again, so a failed write needs no message.
      store.setValue(CACHED_FAMILY, family).catch(() => undefined);
    }
  }, [family, store]);

  return query;
}

/** Returns the last family that the server sent. It is available offline. */
export function useCachedFamily(): Family {
  const [family] = useLocalValue(CACHED_FAMILY);
  return family;
}

/** Returns the handler for a changed family. It syncs first, which adds or clears the shared log. */
export function useFamilyUpdate(): () => Promise<void> {
  const queryClient = useQueryClient();
  const { sync } = useAccount();
  return async () => {
    await sync.requestSync();
    await queryClient.refetchQueries({ queryKey: getLocalQueryKey([]) });
    await queryClient.refetchQueries({ queryKey: getServerQueryKey(getFamilyEndpoint) });
  };
}

/** Returns who logged `record`, or null if that was this account or is not known. */
export function useAuthorName({ createdBy }: Pick<SyncRecord, 'createdBy'>): string | null {
  const { profile } = useAccount();
  const { caregivers, inviters } = useCachedFamily();
  if (createdBy === null || createdBy === profile.id) {
    return null;
  }
  const author = [...caregivers, ...inviters].find(({ accountId }) => accountId === createdBy);
  return author === undefined ? 'a caregiver' : getPersonName(author);
}

import {
  entitlementSchema,
  getEntitlementEndpoint,
  isEntitlementActive,
  NO_ENTITLEMENT,
  SECOND_MS,
  type Entitlement,
} from '@baby-tracker/domain';
import { useEffect, useState } from 'react';

import type { LocalValue } from '../../database/local-value';
import { useClockValue } from '../../services/use-clock';
import { useAccount } from '../account/use-account';
import { useLocalValue } from '../account/use-local-value';
import { getServerQueryKey, useServerQuery } from '../account/use-server-query';

const CHECK_TIMEOUT_MS = 10 * SECOND_MS;

export const ENTITLEMENT_QUERY_KEY = getServerQueryKey(getEntitlementEndpoint);

export const CACHED_ENTITLEMENT: LocalValue<Entitlement> = {
  key: 'cachedEntitlement',
  schema: entitlementSchema,
  defaultValue: NO_ENTITLEMENT,
};

export interface EntitlementState {
  /** The server's answer or, without one, the cached entitlement. */
  entitlement: Entitlement;
  isActive: boolean;
  /** "checking" lasts until the first answer or failure, and at most `CHECK_TIMEOUT_MS`. */
  checkStatus: 'checking' | 'confirmed' | 'unconfirmed';
  refetchEntitlement: () => Promise<unknown>;
}

export function useEntitlement(): EntitlementState {
  const { store } = useAccount();
  const query = useServerQuery(getEntitlementEndpoint, {}, { refetchOn: ['entitlement_changed'] });
  const [cachedEntitlement] = useLocalValue(CACHED_ENTITLEMENT);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const entitlement = query.data ?? cachedEntitlement;
  const isActive = useClockValue(() => isEntitlementActive(entitlement, store.getServerTime()));

  useEffect(() => {
    if (query.isFetched) {
      return undefined;
    }
    const timeout = setTimeout(() => setHasTimedOut(true), CHECK_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [query.isFetched]);

  const statusWithoutAnswer = query.isFetched || hasTimedOut ? 'unconfirmed' : 'checking';
  return {
    entitlement,
    isActive,
    checkStatus: query.isSuccess ? 'confirmed' : statusWithoutAnswer,
    refetchEntitlement: query.refetch,
  };
}

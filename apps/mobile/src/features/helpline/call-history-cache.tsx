import { CALL_HISTORY_PAGE_SIZE, callSchema, type Call } from '@baby-tracker/domain';
import { useEffect, type ReactNode } from 'react';
import * as v from 'valibot';

import { useHelpline } from './use-helpline';
import type { LocalValue } from '../../database/local-value';
import { useAccount } from '../account/use-account';
import { useCallHistory } from '../call/use-call-history';

export const CACHED_CALL_HISTORY: LocalValue<Call[]> = {
  key: 'cachedCallHistory',
  schema: v.array(callSchema),
  defaultValue: [],
};

function CallHistoryWriter(): ReactNode {
  const { store } = useAccount();
  const calls = useCallHistory().data;
  useEffect(() => {
    if (calls !== undefined) {
      // The user did not ask for this write, and the next launch repeats it.
      store
        .setValue(CACHED_CALL_HISTORY, calls.slice(0, CALL_HISTORY_PAGE_SIZE))
        .catch(() => undefined);
    }
  }, [calls, store]);
  return null;
}

/** Stores the newest care plans for reading offline, once the parent has requested a call. */
export function CallHistoryCache(): ReactNode {
  return useHelpline().data?.latestCall && <CallHistoryWriter />;
}

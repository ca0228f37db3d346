import {
  calculateTotals,
  isPumpSessionRunning,
  type Entry,
  type EntryTotals,
} from '@baby-tracker/domain';

import { listRecentPumpSessions } from '../../database/pump-session-queries';
import { findRecord } from '../../database/record-queries';
import { useToday } from '../../services/use-clock';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { useEntriesByDate } from '../entries/use-entries';

export type PumpSession = Entry<'pump_session'>;

/** Newest first. */
export function useRecentPumpSessions(): PumpSession[] | undefined {
  const { reader, accountId } = useAccount().store;
  return useLocalQuery(['recent-pump-sessions'], () => listRecentPumpSessions(reader, accountId), {
    types: ['pump_session'],
  });
}

/** Returns the latest session that has ended, or null if there is none. */
export function useLastPumpSession(): PumpSession | null | undefined {
  const sessions = useRecentPumpSessions();
  return sessions && (sessions.find((session) => !isPumpSessionRunning(session)) ?? null);
}

/** Follows the stored session with the ID `id`. Returns null if it is missing or deleted. */
export function usePumpSession(id: string | null): PumpSession | null | undefined {
  const { store } = useAccount();
  return useLocalQuery(['pump-session', id], async () =>
    id === null ? null : findRecord(store.reader, 'pump_session', { ownerId: store.accountId, id }),
  );
}

/** Excludes a running session, whose volume is not due yet. */
export function useTodayPumpTotals(): EntryTotals | undefined {
  const today = useToday();
  const sessions = useEntriesByDate(['pump_session'], { firstDate: today, lastDate: today });
  return sessions && calculateTotals(sessions.filter((session) => !isPumpSessionRunning(session)));
}

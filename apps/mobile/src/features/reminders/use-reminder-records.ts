import type { EntryType, ReminderEntry, ReminderRecords } from '@baby-tracker/domain';

import type { AccountStore } from '../../database/account-store';
import { listEntries } from '../../database/entry-queries';
import { listRecentPumpSessions } from '../../database/pump-session-queries';
import { listActiveTimers, listBabies } from '../../database/record-queries';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';
import { useLocalValue } from '../account/use-local-value';
import { HIDDEN_ENTRY_TYPES } from '../entries/use-tracked-types';

/** More doses than a baby gets within the longest interval, so no pending reminder is missed. */
const RECENT_DOSE_COUNT = 200;

async function readReminderRecords(
  { reader, accountId }: AccountStore,
  hiddenTypes: EntryType[],
): Promise<ReminderRecords> {
  const babies = await listBabies(reader);
  const entries: ReminderEntry[] = await listRecentPumpSessions(reader, accountId);
  for (const baby of babies) {
    const source = { executor: reader, accountId, baby };
    entries.push(
      ...(await listEntries(source, { types: ['feed', 'bottle'], limit: 1 })),
      ...(await listEntries(source, { types: ['medicine'], limit: RECENT_DOSE_COUNT })),
    );
  }
  return {
    babies,
    entries: entries.sort((first, second) => second.occurredAt - first.occurredAt),
    timers: [
      ...(await listActiveTimers(reader, 'feed_timer')),
      ...(await listActiveTimers(reader, 'pump_timer')),
    ],
    hiddenTypes,
  };
}

export function useReminderRecords(): ReminderRecords | undefined {
  const { store } = useAccount();
  const [hiddenTypes] = useLocalValue(HIDDEN_ENTRY_TYPES);
  return useLocalQuery(
    ['reminder-records', hiddenTypes],
    () => readReminderRecords(store, hiddenTypes),
    { types: ['baby', 'feed', 'bottle', 'pump_session', 'medicine', 'feed_timer', 'pump_timer'] },
  );
}

import type { ReminderEntry, ReminderRecords } from '@baby-tracker/domain';

import type { AccountStore } from '../../database/account-store';
import { listEntries } from '../../database/entry-queries';
import { listActiveTimers, listBabies } from '../../database/record-queries';
import { useAccount } from '../account/use-account';
import { useLocalQuery } from '../account/use-local-query';

/** More doses than a baby gets within the longest interval, so no pending reminder is missed. */
const RECENT_DOSE_COUNT = 200;

async function readReminderRecords({ reader, accountId }: AccountStore): Promise<ReminderRecords> {
  const babies = await listBabies(reader);
  const sources = babies.map((baby) => ({ executor: reader, accountId, baby }));
  // Pump sessions are the same under every baby.
  const entries: ReminderEntry[] = sources[0]
    ? await listEntries(sources[0], { types: ['pump_session'], limit: 1 })
    : [];
  for (const source of sources) {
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
  };
}

export function useReminderRecords(): ReminderRecords | undefined {
  const { store } = useAccount();
  return useLocalQuery(['reminder-records'], () => readReminderRecords(store));
}

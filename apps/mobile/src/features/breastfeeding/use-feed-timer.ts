import {
  buildUpdateChange,
  exceedsSideLimit,
  getFeedTimerSeconds,
  startFeedTimer,
  stopFeedTimer,
  toggleFeedTimerSide,
  type RecordContent,
  type RecordKey,
  type Side,
  type Timer,
} from '@baby-tracker/domain';
import { router } from 'expo-router';

import { findRecord } from '../../database/record-queries';
import { useServices } from '../../services/services';
import { playTapHaptic } from '../../ui/haptics';
import { useWrites } from '../account/use-writes';
import { openEntryForm } from '../entries/entry-kinds';
import { useActiveTimers, useTimerActions } from '../timers/use-timers';

export type FeedTimer = Timer<'feed_timer'>;
type FeedTimerUpdate = (timer: FeedTimer, now: number) => RecordContent<'feed_timer'>;

/** Returns the baby's feed timer, or null if none is running or paused. */
export function useFeedTimer(baby: RecordKey): FeedTimer | null | undefined {
  const timers = useActiveTimers('feed_timer');
  return timers && (timers.find(({ babyId }) => babyId === baby.id) ?? null);
}

export function openFeedTimer({ babyId }: Pick<FeedTimer, 'babyId'>): void {
  router.navigate({ pathname: '/breastfeed', params: { babyId } });
}

/** Returns a function that opens a timer's screen, or the tandem screen while two babies feed. */
export function useOpenRunningFeed(): (timer: FeedTimer) => void {
  const timers = useActiveTimers('feed_timer');
  return (timer) => (timers?.length === 2 ? router.navigate('/tandem') : openFeedTimer(timer));
}

interface FeedTimerActions {
  startFeed: (baby: RecordKey, side: Side) => Promise<void>;
  updateFeedTimers: (timers: FeedTimer[], update: FeedTimerUpdate) => Promise<void>;
  toggleSide: (timer: FeedTimer, side: Side) => Promise<void>;
  /**
   * Saves the feeds of `timers` with one Undo. A timer at 0 seconds is discarded, because saving it
   * would change the last feed and the next side. Resolves to the timers with a side over the
   * limit, which keep running while the form of the first one opens.
   */
  stopFeeds: (timers: FeedTimer[]) => Promise<FeedTimer[]>;
}

export function useFeedTimerActions(): FeedTimerActions {
  const { clock } = useServices();
  const { runWrite } = useWrites();
  const { startTimer, finishTimers, discardTimers } = useTimerActions();

  async function updateFeedTimers(timers: FeedTimer[], update: FeedTimerUpdate): Promise<void> {
    const now = clock.getNow();
    playTapHaptic();
    // The stored timer is read again, because a quick second tap can come before the next render.
    await runWrite(async (writer) => {
      for (const timer of timers) {
        const storedTimer = await findRecord(writer.transaction, 'feed_timer', timer);
        if (storedTimer !== null) {
          const { occurredAt, payload } = update(storedTimer, now);
          await writer.applyChanges([buildUpdateChange(timer, { occurredAt, payload })]);
        }
      }
    });
  }

  async function stopFeeds(timers: FeedTimer[]): Promise<FeedTimer[]> {
    const now = clock.getNow();
    const emptyTimers = timers.filter(({ payload }) => getFeedTimerSeconds(payload, now) === 0);
    const overLimitTimers = timers.filter((timer) =>
      exceedsSideLimit(stopFeedTimer(timer, now).payload),
    );
    const results = timers
      .filter((timer) => !emptyTimers.includes(timer) && !overLimitTimers.includes(timer))
      .map((timer) => ({ timer, content: stopFeedTimer(timer, now) }));

    if (emptyTimers.length > 0) {
      await discardTimers(emptyTimers);
    }
    if (results.length > 0) {
      await finishTimers(results, results.length === 1 ? 'Breastfeed saved' : 'Both feeds saved');
    }
    if (overLimitTimers.length > 0) {
      openEntryForm('feed', overLimitTimers[0]);
    }
    return overLimitTimers;
  }

  return {
    startFeed: (baby, side) =>
      startTimer(baby, (entryId, now) => startFeedTimer(entryId, side, now)),
    updateFeedTimers,
    toggleSide: (timer, side) =>
      updateFeedTimers([timer], (storedTimer, now) => toggleFeedTimerSide(storedTimer, side, now)),
    stopFeeds,
  };
}

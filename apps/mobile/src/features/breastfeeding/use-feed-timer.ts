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
   * Resolves to whether the timer has ended. A side over the limit opens the form instead, and a
   * timer at 0 seconds is discarded, because saving it would change the last feed and the next side.
   */
  stopFeed: (timer: FeedTimer) => Promise<boolean>;
}

export function useFeedTimerActions(): FeedTimerActions {
  const { clock } = useServices();
  const { runWrite } = useWrites();
  const { startTimer, finishTimer, discardTimer } = useTimerActions();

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

  return {
    startFeed: (baby, side) =>
      startTimer(baby, (entryId, now) => startFeedTimer(entryId, side, now)),
    updateFeedTimers,
    toggleSide: (timer, side) =>
      updateFeedTimers([timer], (storedTimer, now) => toggleFeedTimerSide(storedTimer, side, now)),
    async stopFeed(timer) {
      const now = clock.getNow();
      if (getFeedTimerSeconds(timer.payload, now) === 0) {
        return discardTimer(timer);
      }
      const feed = stopFeedTimer(timer, now);
      if (exceedsSideLimit(feed.payload)) {
        openEntryForm('feed', timer);
        return false;
      }
      return finishTimer(timer, feed);
    },
  };
}

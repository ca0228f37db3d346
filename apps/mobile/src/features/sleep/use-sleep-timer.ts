import {
  exceedsSleepLimit,
  stopSleepTimer,
  type Baby,
  type RecordKey,
  type Timer,
} from '@baby-tracker/domain';

import { useServices } from '../../services/services';
import { useBabies } from '../babies/babies-provider';
import { openEntryForm } from '../entries/entry-kinds';
import { useActiveTimers, useTimerActions } from '../timers/use-timers';

export type SleepTimer = Timer<'sleep_timer'>;

/** Returns the baby's sleep timer, or null if none is running. */
export function useSleepTimer(baby: RecordKey): SleepTimer | null | undefined {
  const timers = useActiveTimers('sleep_timer');
  return timers && (timers.find(({ babyId }) => babyId === baby.id) ?? null);
}

export function useSleepingBabies(): { baby: Baby; timer: SleepTimer }[] {
  const { babies } = useBabies();
  const timers = useActiveTimers('sleep_timer') ?? [];
  return babies.flatMap((baby) =>
    timers.filter(({ babyId }) => babyId === baby.id).map((timer) => ({ baby, timer })),
  );
}

/**
 * Returns a function that saves a timer's sleep. A timer over the limit opens the form instead, and
 * a timer at 0 seconds is discarded, because saving it would reset the time awake.
 */
export function useStopSleep(): (timer: SleepTimer) => Promise<void> {
  const { clock } = useServices();
  const { finishTimer, discardTimer } = useTimerActions();
  return async (timer) => {
    const now = clock.getNow();
    const sleep = stopSleepTimer(timer, now);
    if (exceedsSleepLimit(timer, now)) {
      openEntryForm('sleep', timer);
    } else if (sleep.payload.durationSeconds === 0) {
      await discardTimer(timer);
    } else {
      await finishTimer(timer, sleep);
    }
  };
}

import { Mutex } from 'async-mutex';
import { createLiveActivity } from 'expo-widgets';

import { renderTimerActivity } from './timer-activity';
import type { LockScreen, LockScreenTimer } from '../services/lock-screen';

/**
 * Shows all timers in one Live Activity, because a recovered instance does not reveal its props.
 * Starting it throws in the background, and when Live Activities are turned off.
 */
export function createLiveActivityLockScreen(): LockScreen {
  const factory = createLiveActivity('TimerActivity', renderTimerActivity);
  const mutex = new Mutex();

  async function showTimers(timers: readonly LockScreenTimer[]): Promise<void> {
    const [activity] = factory.getInstances();
    const [firstTimer] = timers;
    if (firstTimer === undefined) {
      await activity?.end('immediate');
    } else if (activity === undefined) {
      factory.start({ firstTimer, timers });
    } else {
      await activity.update({ firstTimer, timers });
    }
  }

  return {
    requiresNotificationPermission: false,
    showTimers: (timers) => mutex.runExclusive(() => showTimers(timers)),
  };
}

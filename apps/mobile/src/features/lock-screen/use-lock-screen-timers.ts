import { buildLockScreenContents, type LockScreenContent } from '@baby-tracker/domain';
import { useMemo } from 'react';

import type { LockScreenTimer } from '../../services/lock-screen';
import { COLORS } from '../../ui/theme/tokens';
import { useStoredBabies } from '../babies/babies-provider';
import { useFormatter } from '../forms/use-formatter';
import { useRunningPumps } from '../pumping/use-running-pumps';
import { useActiveTimers } from '../timers/use-timers';

function addColors(content: LockScreenContent): LockScreenTimer {
  const { activity } = content;
  return {
    ...content,
    colors: { light: COLORS.light[activity].strong, dark: COLORS.dark[activity].strong },
  };
}

/** Returns every unfinished timer, feeds first, or undefined until all have been read. */
export function useLockScreenTimers(): LockScreenTimer[] | undefined {
  const formatter = useFormatter();
  const babies = useStoredBabies();
  const feedTimers = useActiveTimers('feed_timer');
  const pumps = useRunningPumps();
  const sleepTimers = useActiveTimers('sleep_timer');
  return useMemo(() => {
    if (!babies || !feedTimers || !pumps || !sleepTimers) {
      return undefined;
    }
    const timers = [...feedTimers, ...pumps, ...sleepTimers];
    return buildLockScreenContents(timers, babies, formatter).map(addColors);
  }, [babies, feedTimers, formatter, pumps, sleepTimers]);
}

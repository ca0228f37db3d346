import {
  formatCompactDuration,
  formatTimeSince,
  getAwakeSeconds,
  getElapsedSeconds,
  getSleepEndTime,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useSleepTimer } from './use-sleep-timer';
import { useCurrentMinute } from '../../services/use-clock';
import { StatCard } from '../../ui/layout/card';
import { useBabies } from '../babies/babies-provider';
import { ENTRY_KINDS, startLogging } from '../entries/entry-kinds';
import { useLatestEntry } from '../entries/use-entries';
import { useFormatter } from '../forms/use-formatter';

function useSleepSummary(todaySeconds: number): { value: string; detail: string } | undefined {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const timer = useSleepTimer(useBabies().activeBaby);
  const lastSleep = useLatestEntry(['sleep']);
  if (timer === undefined || lastSleep === undefined) {
    return undefined;
  }
  const totalText = todaySeconds > 0 ? `${formatCompactDuration(todaySeconds)} today` : null;
  if (timer !== null) {
    return {
      value: `Asleep ${formatCompactDuration(getElapsedSeconds(timer.occurredAt, now))}`,
      detail: `Since ${formatRelativeTime(timer.occurredAt, now)}`,
    };
  }
  if (lastSleep === null) {
    return { value: 'None yet', detail: 'Tap to start' };
  }
  const endTime = getSleepEndTime(lastSleep);
  const awakeSeconds = getAwakeSeconds(lastSleep, now);
  if (awakeSeconds === null) {
    return { value: totalText ?? 'None today', detail: `Last ${formatTimeSince(endTime, now)}` };
  }
  return {
    value: `Awake ${formatCompactDuration(awakeSeconds)}`,
    detail: totalText ?? `Since ${formatRelativeTime(endTime, now)}`,
  };
}

/** `todaySeconds` is the length of the saved sleeps that started today. */
export function SleepCard({ todaySeconds }: { todaySeconds: number }): ReactNode {
  const { icon, tone, label } = ENTRY_KINDS.sleep;
  const summary = useSleepSummary(todaySeconds);
  return (
    summary && (
      <StatCard
        {...summary}
        icon={icon}
        tone={tone}
        label={label}
        onPress={() => startLogging('sleep')}
      />
    )
  );
}

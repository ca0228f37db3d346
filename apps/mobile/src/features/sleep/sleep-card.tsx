import {
  formatCompactDuration,
  formatTimeSince,
  getAwakeSeconds,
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

/** "Awake 1h 12m" does not fit on one line, so from here on the word moves to the card's label. */
const LONG_AWAKE_SECONDS = 60 * 60;

interface SleepSummary {
  label?: string;
  value: string;
  detail: string;
}

function useSleepSummary(todaySeconds: number): SleepSummary | undefined {
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const timer = useSleepTimer(useBabies().activeBaby);
  const lastSleep = useLatestEntry(['sleep']);
  if (timer === undefined || lastSleep === undefined) {
    return undefined;
  }
  const totalText = todaySeconds > 0 ? `${formatCompactDuration(todaySeconds)} today` : null;
  if (timer !== null) {
    return { value: 'Asleep', detail: `Since ${formatRelativeTime(timer.occurredAt, now)}` };
  }
  if (lastSleep === null) {
    return { value: 'None yet', detail: 'Tap to start' };
  }
  const endTime = getSleepEndTime(lastSleep);
  const awakeSeconds = getAwakeSeconds(lastSleep, now);
  if (awakeSeconds === null) {
    return { value: totalText ?? 'None today', detail: `Last ${formatTimeSince(endTime, now)}` };
  }
  const awakeText = formatCompactDuration(awakeSeconds);
  const sinceText = `Since ${formatRelativeTime(endTime, now)}`;
  return awakeSeconds < LONG_AWAKE_SECONDS
    ? { value: `Awake ${awakeText}`, detail: totalText ?? sinceText }
    : {
        label: 'Awake for',
        value: awakeText,
        detail: totalText ? `Slept ${totalText}` : sinceText,
      };
}

/** `todaySeconds` is the length of the saved sleeps that started today. */
export function SleepCard({ todaySeconds }: { todaySeconds: number }): ReactNode {
  const { icon, tone, label } = ENTRY_KINDS.sleep;
  const summary = useSleepSummary(todaySeconds);
  return (
    summary && (
      <StatCard
        icon={icon}
        tone={tone}
        label={label}
        {...summary}
        onPress={() => startLogging('sleep')}
      />
    )
  );
}

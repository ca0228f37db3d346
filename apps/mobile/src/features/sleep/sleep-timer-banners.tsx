import { getElapsedSeconds } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { useSleepingBabies } from './use-sleep-timer';
import { useCurrentMinute } from '../../services/use-clock';
import { useFormatter } from '../forms/use-formatter';
import { TimerBanner } from '../timers/timer-banner';

export function SleepTimerBanners(): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const currentMinute = useCurrentMinute();
  return useSleepingBabies().map(({ baby, timer }) => (
    <TimerBanner
      key={timer.id}
      icon={Moon}
      tone="sleep"
      title={`${baby.payload.name} is asleep`}
      detail={`Started ${formatRelativeTime(timer.occurredAt, currentMinute)}`}
      getSeconds={(now) => getElapsedSeconds(timer.occurredAt, now)}
      onPress={() => router.navigate({ pathname: '/sleep', params: { babyId: baby.id } })}
    />
  ));
}

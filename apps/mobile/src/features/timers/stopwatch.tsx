import { formatStopwatch } from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useClockValue } from '../../services/use-clock';
import { Text, type TextProps } from '../../ui/text';

/** Shorter than a second, so that timer drift never makes the display skip one. */
const TICK_INTERVAL_MS = 250;

/** Ticking digits. Only this component re-renders each second. */
export function Stopwatch({
  getSeconds,
  ...textProps
}: TextProps & { getSeconds: (now: number) => number }): ReactNode {
  return (
    <Text role="timer" {...textProps}>
      {formatStopwatch(useClockValue(getSeconds, TICK_INTERVAL_MS))}
    </Text>
  );
}

import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { LockScreenTimer } from '../services/lock-screen';

interface TimerActivityProps {
  timers: readonly LockScreenTimer[];
  /** The collapsed Dynamic Island has room for one timer. */
  firstTimer: LockScreenTimer;
}

/**
 * The "widget" directive compiles this function to a string that the widget extension evaluates.
 * It can use only its parameters, its own declarations and the imports from `@expo/ui`.
 */
export function renderTimerActivity(
  { timers, firstTimer }: TimerActivityProps,
  { colorScheme }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';

  const SYMBOLS = { feed: 'heart.fill', pump: 'drop.fill', sleep: 'moon.fill' } as const;
  const STOPWATCH_RANGE_MS = 24 * 60 * 60 * 1000;
  const STOPWATCH_WIDTH_EM = 4;
  // The system clips an activity at 160 pt.
  const isDense = timers.length > 2;

  function renderSymbol(timer: LockScreenTimer, color: string, size: number): ReactNode {
    const name = timer.stopwatch.status === 'paused' ? 'pause.fill' : SYMBOLS[timer.activity];
    return <Image systemName={name} color={color} size={size} />;
  }

  function renderStopwatch({ stopwatch }: LockScreenTimer, color: string, size: number): ReactNode {
    // A system timer takes all the width that it is offered, so it needs a frame.
    const modifiers = [
      font({ size, weight: 'medium', design: 'rounded' }),
      monospacedDigit(),
      lineLimit(1),
      minimumScaleFactor(0.8),
      foregroundStyle(color),
      multilineTextAlignment('trailing'),
      frame({ width: size * STOPWATCH_WIDTH_EM, alignment: 'trailing' }),
    ];
    if (stopwatch.status === 'paused') {
      return <Text modifiers={modifiers}>{stopwatch.elapsedText}</Text>;
    }
    const timerInterval = {
      lower: new Date(stopwatch.zeroTime),
      upper: new Date(stopwatch.zeroTime + STOPWATCH_RANGE_MS),
    };
    return <Text timerInterval={timerInterval} countsDown={false} modifiers={modifiers} />;
  }

  function renderRows(scheme: 'light' | 'dark', inset: number): ReactNode {
    return (
      <VStack
        spacing={isDense ? 2 : 12}
        modifiers={[padding({ horizontal: inset, vertical: isDense ? inset / 2 : inset })]}
      >
        {timers.map((timer) => (
          <HStack key={timer.id} spacing={10}>
            {renderSymbol(timer, timer.colors[scheme], isDense ? 16 : 22)}
            <VStack alignment="leading" spacing={0}>
              <Text
                modifiers={[font({ size: isDense ? 14 : 16, weight: 'semibold' }), lineLimit(1)]}
              >
                {timer.title}
              </Text>
              <Text modifiers={[font({ size: isDense ? 11 : 13 }), lineLimit(1)]}>
                {timer.detail}
              </Text>
            </VStack>
            <Spacer minLength={0} />
            {renderStopwatch(timer, timer.colors[scheme], isDense ? 20 : 26)}
          </HStack>
        ))}
      </VStack>
    );
  }

  // The Dynamic Island is black in both color schemes.
  const islandColor = firstTimer.colors.dark;
  return {
    banner: renderRows(colorScheme, 16),
    expandedBottom: renderRows('dark', 4),
    compactLeading: (
      <HStack spacing={4}>
        {renderSymbol(firstTimer, islandColor, 14)}
        <Text modifiers={[font({ size: 14, weight: 'semibold' }), foregroundStyle(islandColor)]}>
          {firstTimer.sideInitial}
        </Text>
      </HStack>
    ),
    compactTrailing: renderStopwatch(firstTimer, islandColor, 14),
    minimal: renderSymbol(firstTimer, islandColor, 14),
  };
}

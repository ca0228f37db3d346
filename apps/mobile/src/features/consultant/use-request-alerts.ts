import { SECOND_MS } from '@baby-tracker/domain';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Vibration } from 'react-native';

import type { Queue } from './use-queue';
import { useAccount } from '../account/use-account';

const VIBRATION_PATTERN_MS = [0, 400, 200, 400];
const REPEAT_INTERVAL_MS = 15 * SECOND_MS;

/** Vibrates for each new request, and repeats on the Queue screen while a parent can be accepted. */
export function useRequestAlerts({ waitingCalls }: Queue, canAccept: boolean): void {
  const { socket } = useAccount();
  const isFocused = useIsFocused();
  const shouldRepeat =
    canAccept && isFocused && waitingCalls.some((call) => call.isParentConnected);

  useEffect(
    () =>
      socket.subscribe(({ type }) => {
        if (canAccept && type === 'call_requested') {
          Vibration.vibrate(VIBRATION_PATTERN_MS);
          AccessibilityInfo.announceForAccessibility('A parent has joined the queue');
        }
      }),
    [canAccept, socket],
  );

  useEffect(() => {
    if (!shouldRepeat) {
      return undefined;
    }
    const timer = setInterval(() => Vibration.vibrate(VIBRATION_PATTERN_MS), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldRepeat]);
}

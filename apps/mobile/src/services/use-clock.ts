import {
  getLocalDate,
  MINUTE_MS,
  SECOND_MS,
  type LocalDate,
  type RegionSettings,
} from '@baby-tracker/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns a value derived from the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
  intervalMs = SECOND_MS,
): Value {
  const { clock } = useServices();
  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, intervalMs);
      const unsubscribe = subscribeToAppState(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(clock.getNow()));
}

export function useRegionSettings(): RegionSettings {
  return useSyncExternalStore(subscribeToAppState, useServices().clock.getRegionSettings);
}

/** Returns the device's calendar date, and re-renders at midnight. */
export function useToday(): LocalDate {
  const { timeZone } = useRegionSettings();
  return useClockValue((now) => getLocalDate(now, timeZone));
}

/** Returns the start of the current minute, and re-renders once a minute. */
export function useCurrentMinute(): number {
  return useClockValue((now) => now - (now % MINUTE_MS));
}

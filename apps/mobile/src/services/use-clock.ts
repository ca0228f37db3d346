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

interface Ticker {
  listeners: Set<() => void>;
  stopTicker: () => void;
}

const tickersByInterval = new Map<number, Ticker>();

function startTicker(intervalMs: number): Ticker {
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  const interval = setInterval(notifyListeners, intervalMs);
  const unsubscribe = subscribeToAppState(notifyListeners);
  return {
    listeners,
    stopTicker() {
      clearInterval(interval);
      unsubscribe();
    },
  };
}

/** Listeners of one `intervalMs` share a timer, so the app wakes once a tick and renders once. */
function subscribeToTicks(intervalMs: number, listener: () => void): () => void {
  const ticker = tickersByInterval.get(intervalMs) ?? startTicker(intervalMs);
  tickersByInterval.set(intervalMs, ticker);
  ticker.listeners.add(listener);
  return () => {
    ticker.listeners.delete(listener);
    if (ticker.listeners.size === 0) {
      ticker.stopTicker();
      tickersByInterval.delete(intervalMs);
    }
  };
}

/** Returns a value derived from the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
  intervalMs = SECOND_MS,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(intervalMs, listener),
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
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

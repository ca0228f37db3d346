import { useSyncExternalStore } from 'react';

import { useAccount } from './use-account';
import { useWrites } from './use-writes';
import type { LocalValue } from '../../database/local-value';

/** Returns a local value and its setter, like `useState`. */
export function useLocalValue<Value>(
  localValue: LocalValue<Value>,
): [Value, (value: Value) => Promise<unknown>] {
  const { store } = useAccount();
  const { runWrite } = useWrites();
  const value = useSyncExternalStore(store.subscribe, () => store.getValue(localValue));
  return [value, (newValue) => runWrite((writer) => writer.setValue(localValue, newValue))];
}

import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches just after `state` changes. Without it, the second tap of a double tap on
 * "Stop" would land on the "Start" button that has replaced it.
 */
export function DoubleTapGuard({
  state,
  children,
}: {
  state: unknown;
  children: ReactNode;
}): ReactNode {
  const [settledState, setSettledState] = useState(state);

  useEffect(() => {
    const timeout = setTimeout(() => setSettledState(state), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [state]);

  return <View pointerEvents={state === settledState ? 'auto' : 'box-only'}>{children}</View>;
}

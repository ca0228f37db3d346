import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `runEffect` when its identity changes, and whenever the app returns to the foreground. */
export function useForegroundEffect(runEffect: () => void): void {
  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        runEffect();
      }
    });
    return () => subscription.remove();
  }, [runEffect]);
}

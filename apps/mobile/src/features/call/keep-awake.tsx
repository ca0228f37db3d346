import { useKeepAwake } from 'expo-keep-awake';

/**
 * Keeps the screen on while it is mounted. The end of a call's audio session clears the same native
 * flag, so a screen below the Call screen must unmount this until the Call screen has closed.
 */
export function KeepAwake(): null {
  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

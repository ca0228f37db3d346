import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useOverlays } from '../../ui/feedback/overlays';

/** While `isInCall`, the back button and the back gesture offer to hang up instead of leaving. */
export function useHangUpGuard(isInCall: boolean, hangUpCall: () => void): void {
  const { askChoice } = useOverlays();
  const abortControllerRef = useRef<AbortController>(null);

  async function confirmHangUp(): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const choice = await askChoice({
      title: 'End the call?',
      message: 'It ends for both of you.',
      choices: [{ value: true, label: 'End call', tone: 'danger' }],
      cancelLabel: 'Keep talking',
      signal: abortControllerRef.current.signal,
    });
    if (choice !== null) {
      hangUpCall();
    }
  }

  usePreventRemove(isInCall, () => void confirmHangUp());
  useEffect(() => () => abortControllerRef.current?.abort(), [isInCall]);
}

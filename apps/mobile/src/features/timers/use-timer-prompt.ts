import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `showPrompt` when `isDue` becomes true. Unmounting means that the timer was finished
 * elsewhere, so it aborts `signal`, which withdraws the question.
 */
export function useTimerPrompt(
  isDue: boolean,
  showPrompt: (signal: AbortSignal) => Promise<void>,
): void {
  const handleDue = useEffectEvent(showPrompt);

  useEffect(() => {
    const abortController = new AbortController();
    if (isDue) {
      void handleDue(abortController.signal);
    }
    return () => abortController.abort();
  }, [isDue]);
}

import { isTimerOverdue, type Timer } from '@baby-tracker/domain';
import { useEffect, useEffectEvent } from 'react';

import { useTimerActions } from './use-timers';
import { useServices } from '../../services/services';
import { useClockValue } from '../../services/use-clock';
import { useOverlays } from '../../ui/feedback/overlays';
import { useFormatter } from '../forms/use-formatter';

interface OverdueTimerPromptProps {
  timer: Timer;
  title: string;
  onStop: () => Promise<unknown>;
}

/** Asks, once for each launch, what to do with a timer that has run for 3 hours. */
export function OverdueTimerPrompt({ timer, title, onStop }: OverdueTimerPromptProps): null {
  const { clock } = useServices();
  const { formatRelativeTime } = useFormatter();
  const { askChoice } = useOverlays();
  const { discardTimer } = useTimerActions();
  const isOverdue = useClockValue((now) => isTimerOverdue(timer, now));

  const showPrompt = useEffectEvent(async (signal: AbortSignal) => {
    const choice = await askChoice({
      title,
      message: `This timer has been on for over 3 hours.\nStarted ${formatRelativeTime(timer.occurredAt, clock.getNow())}.`,
      choices: [
        { value: 'stop', label: 'Stop it' },
        { value: 'discard', label: 'Discard it', tone: 'danger' },
      ],
      cancelLabel: 'Keep it running',
      signal,
    });
    if (choice === 'stop') {
      await onStop();
    } else if (choice === 'discard') {
      await discardTimer(timer);
    }
  });

  // Unmounting means that the timer was finished elsewhere, which withdraws the question.
  useEffect(() => {
    const abortController = new AbortController();
    if (isOverdue) {
      void showPrompt(abortController.signal);
    }
    return () => abortController.abort();
  }, [isOverdue]);

  return null;
}

import { isTimerOverdue, type Timer } from '@baby-tracker/domain';

import { useTimerPrompt } from './use-timer-prompt';
import { useTimerActions } from './use-timers';
import { useServices } from '../../services/services';
import { useClockValue } from '../../services/use-clock';
import { useOverlays } from '../../ui/feedback/overlays';
import { useFormatter } from '../forms/use-formatter';

interface OverdueTimerPromptProps {
  timer: Timer;
  title: string;
  onStop: () => Promise<unknown>;
  onKeepRunning?: () => void;
}

/** Asks, once for each launch, what to do with a timer that has run for 3 hours. */
export function OverdueTimerPrompt({
  timer,
  title,
  onStop,
  onKeepRunning,
}: OverdueTimerPromptProps): null {
  const { clock } = useServices();
  const { formatRelativeTime } = useFormatter();
  const { askChoice } = useOverlays();
  const { discardTimer } = useTimerActions();
  const isOverdue = useClockValue((now) => isTimerOverdue(timer, now));

  useTimerPrompt(isOverdue, async (signal) => {
    const choice = await askChoice({
      title,
      message: `It has run for over 3 hours.\nStarted ${formatRelativeTime(timer.occurredAt, clock.getNow())}.`,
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
    } else {
      onKeepRunning?.();
    }
  });

  return null;
}

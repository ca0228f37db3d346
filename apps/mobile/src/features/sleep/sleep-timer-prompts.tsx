import { isSleepPromptDue, type Baby } from '@baby-tracker/domain';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { useSleepingBabies, useStopSleep, type SleepTimer } from './use-sleep-timer';
import type { LocalValue } from '../../database/local-value';
import { useServices } from '../../services/services';
import { useClockValue } from '../../services/use-clock';
import { useOverlays } from '../../ui/feedback/overlays';
import { useLocalValue } from '../account/use-local-value';
import { ENTRY_KINDS, openEntryForm } from '../entries/entry-kinds';
import { useFormatter } from '../forms/use-formatter';
import { useTimerPrompt } from '../timers/use-timer-prompt';
import { useTimerActions } from '../timers/use-timers';

/** The time at which the baby's sleep prompt was last answered on this phone. */
function getAnswerTimeValue(baby: Baby): LocalValue<number | undefined> {
  return { key: `sleepPromptAnsweredAt.${baby.id}`, schema: v.number(), defaultValue: undefined };
}

function SleepTimerPrompt({ timer, baby }: { timer: SleepTimer; baby: Baby }): null {
  const { clock } = useServices();
  const { formatRelativeTime } = useFormatter();
  const { askChoice } = useOverlays();
  const { discardTimer } = useTimerActions();
  const stopSleep = useStopSleep();
  const [answeredAt, setAnsweredAt] = useLocalValue(getAnswerTimeValue(baby));
  const isDue = useClockValue((now) => isSleepPromptDue(timer, answeredAt, now));
  // An answer can open the sleep form, so a twin's prompt waits until that form is closed.
  const isFormOpen = usePathname() === ENTRY_KINDS.sleep.formPath;

  useTimerPrompt(isDue && !isFormOpen, async (signal) => {
    const choice = await askChoice({
      title: `Is ${baby.payload.name} still asleep?`,
      message: `Just checking, in case the timer was left on.\nStarted ${formatRelativeTime(timer.occurredAt, clock.getNow())}.`,
      choices: [
        { value: 'stop', label: 'Just woke up' },
        { value: 'edit', label: 'Woke up earlier' },
        { value: 'discard', label: 'Discard the timer', tone: 'danger' },
      ],
      cancelLabel: 'Still asleep',
      signal,
    });
    if (signal.aborted) {
      return;
    }
    await setAnsweredAt(clock.getNow());
    if (choice === 'stop') {
      await stopSleep(timer);
    } else if (choice === 'edit') {
      openEntryForm('sleep', timer);
    } else if (choice === 'discard') {
      await discardTimer(timer);
    }
  });

  return null;
}

export function SleepTimerPrompts(): ReactNode {
  return useSleepingBabies().map(({ baby, timer }) => (
    <SleepTimerPrompt key={timer.id} timer={timer} baby={baby} />
  ));
}

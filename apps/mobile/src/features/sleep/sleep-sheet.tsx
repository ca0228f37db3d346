import {
  createSleepFormSchema,
  exceedsSleepLimit,
  getElapsedSeconds,
  getSleepEndTime,
  SECOND_MS,
  type Entry,
  type SleepFormValues,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SleepDurationCard, SleepTimeField } from './sleep-fields';
import type { SleepTimer } from './use-sleep-timer';
import { useServices } from '../../services/services';
import { useClockValue } from '../../services/use-clock';
import { Notice } from '../../ui/feedback/notice';
import { FormField } from '../../ui/fields/form-field';
import { NoteField } from '../../ui/fields/text-field';
import { EntryForm } from '../entries/entry-form';
import { useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';

interface SleepFormProps {
  entry: Entry<'sleep'> | null;
  timer: SleepTimer | null;
}

function getDefaultValues({ entry, timer }: SleepFormProps, now: number): SleepFormValues {
  if (entry !== null) {
    return {
      startTime: entry.occurredAt,
      endTime: getSleepEndTime(entry),
      note: entry.payload.note,
    };
  }
  return timer === null
    ? { startTime: null, endTime: now, note: '' }
    : { startTime: timer.occurredAt, endTime: null, note: '' };
}

function SleepForm({ entry, timer }: SleepFormProps): ReactNode {
  const { clock } = useServices();
  const [defaultValues] = useState(() => getDefaultValues({ entry, timer }, clock.getNow()));
  const form = useForm({
    resolver: valibotResolver(createSleepFormSchema(clock.getNow)),
    defaultValues,
  });
  const { control } = form;
  const { isSubmitted } = form.formState;
  const [startTime, endTime] = useWatch({ control, name: ['startTime', 'endTime'] });
  const editor = useEntryEditor({
    type: 'sleep',
    entry,
    timer,
    deriveStartTime: (now) => startTime ?? now,
  });
  const [isStartKnown, setIsStartKnown] = useState(defaultValues.startTime !== null);
  const isOverLimit = useClockValue((now) => timer !== null && exceedsSleepLimit(timer, now));

  /** Each time limits the other, so a change to one validates both again. */
  function setTime(name: 'startTime' | 'endTime', time: number): void {
    form.setValue(name, time, { shouldDirty: true });
    if (isSubmitted) {
      void form.trigger();
    }
  }

  function chooseStartTime(time: number): void {
    setIsStartKnown(true);
    setTime('startTime', time);
  }

  /** Counts forward from a start that was stored or chosen, and otherwise back from the end. */
  function setDuration(durationSeconds: number): void {
    if (isStartKnown && startTime !== null) {
      setTime('endTime', startTime + durationSeconds * SECOND_MS);
    } else if (endTime !== null) {
      setTime('startTime', endTime - durationSeconds * SECOND_MS);
    }
  }

  return (
    <EntryForm
      editor={editor}
      form={form}
      showsTime={false}
      buildPayload={(payload) => payload}
      saveLabel="Save sleep"
    >
      {isOverLimit && (
        <Notice
          message={`The timer ran for over 24 hours. Choose when ${editor.baby.payload.name} really woke up.`}
        />
      )}
      <SleepDurationCard
        durationSeconds={
          startTime === null || endTime === null ? null : getElapsedSeconds(startTime, endTime)
        }
        onChange={setDuration}
      />
      <FormField control={control} name="startTime">
        {(field) => (
          <SleepTimeField
            {...field}
            label="Fell asleep"
            icon={Moon}
            suggestedTime={endTime}
            onChange={chooseStartTime}
          />
        )}
      </FormField>
      <FormField control={control} name="endTime">
        {(field) => (
          <SleepTimeField
            {...field}
            label="Woke up"
            icon={Sunrise}
            suggestedTime={startTime}
            onChange={(time) => setTime('endTime', time)}
          />
        )}
      </FormField>
      <FormField control={control} name="note">
        {(field) => <NoteField {...field} />}
      </FormField>
    </EntryForm>
  );
}

/** Adds a sleep by hand, edits one, or finishes a timer with its real end. */
export function SleepSheet(): ReactNode {
  const entry = useRouteRecord('sleep');
  const timer = useRouteRecord('sleep_timer');
  return entry !== undefined && timer !== undefined && <SleepForm entry={entry} timer={timer} />;
}

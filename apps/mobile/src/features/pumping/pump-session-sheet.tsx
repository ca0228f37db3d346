import {
  formatDuration,
  getElapsedSeconds,
  getQuantityValue,
  isPumpSessionRunning,
  PUMP_DURATION_LIMITS_SECONDS,
  type Timer,
} from '@baby-tracker/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { DurationField, VolumeFields } from './pump-fields';
import { usePumpForm } from './use-pump-form';
import { useRecentPumpSessions, type PumpSession } from './use-pump-sessions';
import { useClockValue } from '../../services/use-clock';
import { Notice } from '../../ui/feedback/notice';
import { FormField } from '../../ui/fields/form-field';
import { EntryForm } from '../entries/entry-form';
import { useRouteRecord } from '../entries/use-entries';
import { useEntryEditor } from '../entries/use-entry-editor';

function OverdueTimerNotice({ timer }: { timer: Timer }): ReactNode {
  const duration = useClockValue((now) => formatDuration(getElapsedSeconds(timer.occurredAt, now)));
  return <Notice message={`The timer ran for ${duration}. Enter how long you really pumped.`} />;
}

interface PumpSessionFormProps {
  entry: PumpSession | null;
  timer: Timer<'pump_timer'> | null;
  recentSessions: PumpSession[];
}

function PumpSessionForm({ entry, timer, recentSessions }: PumpSessionFormProps): ReactNode {
  // The editor depends on the form's duration, so the form validates against a copy of the start.
  const [startTime, setStartTime] = useState((entry ?? timer)?.occurredAt ?? null);
  const pumpForm = usePumpForm({ entry, recentSessions, startTime });
  const { control } = pumpForm.form;
  const durationSeconds = getQuantityValue(useWatch({ control, name: 'durationSeconds' })) ?? 0;
  const editor = useEntryEditor({
    type: 'pump_session',
    entry,
    timer,
    durationSeconds: Math.min(durationSeconds, PUMP_DURATION_LIMITS_SECONDS.max),
  });

  function chooseStartTime(time: number): void {
    setStartTime(time);
    editor.setStartTime(time);
    pumpForm.form.clearErrors('durationSeconds');
  }

  return (
    <EntryForm
      {...pumpForm}
      editor={{ ...editor, setStartTime: chooseStartTime }}
      title={timer ? 'How long?' : undefined}
    >
      {timer && <OverdueTimerNotice timer={timer} />}
      {entry && isPumpSessionRunning(entry) && (
        <Notice message="This session is still running. To end it, enter how long you pumped." />
      )}
      <FormField control={control} name="durationSeconds">
        {(field) => <DurationField {...field} />}
      </FormField>
      <VolumeFields control={control} />
    </EntryForm>
  );
}

/** Adds a manual session, edits a stored one, or finishes an overdue timer. */
export function PumpSessionSheet(): ReactNode {
  const entry = useRouteRecord('pump_session');
  const timer = useRouteRecord('pump_timer');
  const recentSessions = useRecentPumpSessions();
  if (entry === undefined || timer === undefined || recentSessions === undefined) {
    return null;
  }
  return <PumpSessionForm entry={entry} timer={timer} recentSessions={recentSessions} />;
}

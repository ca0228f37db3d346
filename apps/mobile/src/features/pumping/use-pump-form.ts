import {
  buildPumpPayload,
  createPumpFormSchema,
  createPumpFormValues,
  getPumpFormTotalMl,
  type Payload,
  type PumpFormOutput,
  type PumpFormValues,
} from '@baby-tracker/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { usePumpSession, type PumpSession } from './use-pump-sessions';
import { useServices } from '../../services/services';
import { useFormatter } from '../forms/use-formatter';

interface PumpFormOptions {
  /** The session as it was when the form opened, or null for a new one. */
  entry: PumpSession | null;
  recentSessions: PumpSession[];
  /** Null for a session that ends at save time. */
  startTime: number | null;
}

interface PumpForm {
  form: UseFormReturn<PumpFormValues, unknown, PumpFormOutput>;
  saveLabel: string;
  buildPayload: (output: PumpFormOutput, occurredAt: number) => Payload<'pump_session'>;
}

export function usePumpForm({ entry, recentSessions, startTime }: PumpFormOptions): PumpForm {
  const { clock } = useServices();
  const formatter = useFormatter();
  const storedSession = usePumpSession(entry?.id ?? null) ?? entry;
  const defaultValues = createPumpFormValues(entry, recentSessions, formatter);
  const schema = createPumpFormSchema({
    storedDurationText: entry && defaultValues.durationSeconds.text,
    startTime,
    getNow: clock.getNow,
  });
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });
  const totalMl = useWatch({ control: form.control, compute: getPumpFormTotalMl });
  return {
    form,
    saveLabel: totalMl === null ? 'Save session' : `Save ${formatter.formatVolume(totalMl)}`,
    buildPayload: (output, occurredAt) => buildPumpPayload(output, occurredAt, storedSession),
  };
}

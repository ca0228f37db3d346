import * as v from 'valibot';

import { findEntryTimeError } from '../entries';
import type { Payload } from '../records';
import { noteSchema } from '../text';
import { getElapsedSeconds } from '../time';
import { MAX_SLEEP_SECONDS } from '../units';

/** A time is null until it is chosen. */
export interface SleepFormValues {
  startTime: number | null;
  endTime: number | null;
  note: string;
}

export function createSleepFormSchema(
  getNow: () => number,
): v.GenericSchema<SleepFormValues, Payload<'sleep'>> {
  function createTimeSchema(missingMessage: string): v.GenericSchema<number | null, number> {
    return v.pipe(
      v.nullable(v.number()),
      v.number(missingMessage),
      v.check(
        (time) => findEntryTimeError(time, getNow()) === undefined,
        ({ input }) => findEntryTimeError(input, getNow()) ?? '',
      ),
    );
  }

  return v.pipe(
    v.object({
      startTime: createTimeSchema('Choose when the sleep started'),
      endTime: createTimeSchema('Choose when the sleep ended'),
      note: noteSchema,
    }),
    v.forward(
      v.check(
        ({ startTime, endTime }) => endTime > startTime,
        'Choose a time after falling asleep',
      ),
      ['endTime'],
    ),
    v.forward(
      v.check(
        ({ startTime, endTime }) => getElapsedSeconds(startTime, endTime) <= MAX_SLEEP_SECONDS,
        'Choose a time within 24 hours of falling asleep',
      ),
      ['endTime'],
    ),
    v.transform(({ startTime, endTime, note }) => ({
      durationSeconds: getElapsedSeconds(startTime, endTime),
      note,
    })),
  );
}

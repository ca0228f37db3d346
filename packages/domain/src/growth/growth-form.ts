import * as v from 'valibot';

import type { Payload } from '../records';
import { noteSchema } from '../text';
import { getZonedTime, localDateSchema, NOON_MINUTE_OF_DAY, type LocalDate } from '../time';
import {
  createOptionalQuantitySchema,
  HEAD_LIMITS_CM,
  HEIGHT_LIMITS_CM,
  optionalWeightSchema,
  type QuantityInput,
  type WeightInput,
} from '../units';

export interface GrowthFormInput {
  date: LocalDate;
  weightKg: WeightInput;
  heightCm: QuantityInput;
  headCm: QuantityInput;
  note: string;
}

/** A form without any value has its error on `weightKg`, the first of the three fields. */
export function createGrowthFormSchema(
  birthDate: LocalDate,
  getToday: () => LocalDate,
): v.GenericSchema<GrowthFormInput, Payload<'growth'>> {
  return v.pipe(
    v.object({
      date: v.pipe(
        localDateSchema,
        v.check((date) => date <= getToday(), 'Choose a date that is not in the future'),
        v.check((date) => date >= birthDate, 'Choose a date on or after the birth date'),
      ),
      weightKg: optionalWeightSchema,
      heightCm: createOptionalQuantitySchema(HEIGHT_LIMITS_CM, 'a height'),
      headCm: createOptionalQuantitySchema(HEAD_LIMITS_CM, 'a head size'),
      note: noteSchema,
    }),
    v.forward(
      v.check(
        ({ weightKg, heightCm, headCm }) =>
          weightKg !== null || heightCm !== null || headCm !== null,
        'Enter a weight, a height or a head size',
      ),
      ['weightKg'],
    ),
  );
}

/**
 * Returns the `occurredAt` of a growth entry: noon on `date` in `timeZone`, or `now` if that is
 * earlier. It only orders the entry; `payload.date` is its date in every time zone.
 */
export function getGrowthOccurredAt(date: LocalDate, timeZone: string, now: number): number {
  return Math.min(getZonedTime(date, NOON_MINUTE_OF_DAY, timeZone), now);
}

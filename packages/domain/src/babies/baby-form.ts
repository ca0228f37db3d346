import * as v from 'valibot';

import { PAYLOAD_SCHEMAS, type Payload } from '../records';
import { countDaysBetween, type LocalDate } from '../time';
import { optionalWeightSchema, type WeightInput } from '../units';

/** Births from 20 to 44 weeks of pregnancy. A due date is at 40 weeks. */
const MAX_DAYS_EARLY = 20 * 7;
const MAX_DAYS_LATE = 4 * 7;

export type BabyFormValues = Omit<Payload<'baby'>, 'birthDate' | 'birthWeightKg'> & {
  birthDate: LocalDate | null;
  birthWeightKg: WeightInput;
};

function hasPlausibleDueDate({ birthDate, dueDate }: Payload<'baby'>): boolean {
  const daysEarly = countDaysBetween(birthDate, dueDate ?? birthDate);
  return daysEarly <= MAX_DAYS_EARLY && daysEarly >= -MAX_DAYS_LATE;
}

export function createBabyFormSchema(
  today: LocalDate,
): v.GenericSchema<BabyFormValues, Payload<'baby'>> {
  return v.pipe(
    v.object({
      ...PAYLOAD_SCHEMAS.baby.entries,
      birthDate: v.pipe(
        v.nullable(v.string(), ''),
        v.nonEmpty('Choose the birth date'),
        v.maxValue(today, 'Choose a date that is not in the future'),
      ),
      birthWeightKg: optionalWeightSchema,
    }),
    v.forward(
      v.check(
        (baby) => baby.birthDate === '' || hasPlausibleDueDate(baby),
        'This is a long way from the birth date. Please check it.',
      ),
      ['dueDate'],
    ),
  );
}

import * as v from 'valibot';

import { labelSchema } from '../records';
import { noteSchema } from '../text';
import { createRequiredQuantitySchema, TEMPERATURE_LIMITS_CELSIUS } from '../units';

export const medicineFormSchema = v.object({
  name: v.pipe(labelSchema, v.nonEmpty('Enter the medicine or vitamin')),
  dose: labelSchema,
  note: noteSchema,
});

export const temperatureFormSchema = v.object({
  celsius: createRequiredQuantitySchema(TEMPERATURE_LIMITS_CELSIUS, 'a temperature'),
  note: noteSchema,
});

export const solidsFormSchema = v.object({
  food: v.pipe(labelSchema, v.nonEmpty('Enter a food')),
  note: noteSchema,
});

export const noteFormSchema = v.object({
  note: v.pipe(noteSchema, v.nonEmpty('Write a note first')),
});

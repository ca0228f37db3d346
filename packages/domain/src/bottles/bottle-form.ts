import * as v from 'valibot';

import { BOTTLE_CONTENTS, type BottleContent } from '../records';
import { noteSchema } from '../text';
import {
  BOTTLE_LIMITS_ML,
  convertToMetric,
  createRequiredQuantitySchema,
  getDisplayValue,
  type Unit,
  type VolumeUnit,
} from '../units';

export const BOTTLE_CONTENT_LABELS: Record<BottleContent, string> = {
  breast_milk: 'Breast milk',
  formula: 'Formula',
  other: 'Other',
};

/** The amount that a baby's first bottle opens with: a round number in each unit. */
export const FIRST_BOTTLE_AMOUNTS_ML: Record<VolumeUnit, number> = {
  ml: 60,
  oz: convertToMetric(2, 'oz'),
};

const MAX_RECENT_AMOUNT_COUNT = 3;

export const bottleFormSchema = v.object({
  amountMl: createRequiredQuantitySchema(BOTTLE_LIMITS_ML, 'an amount'),
  content: v.picklist(BOTTLE_CONTENTS),
  note: noteSchema,
});

/** Returns, in ascending order, the newest of `amountsMl` (newest first) that differ in `unit`. */
export function selectRecentAmounts(amountsMl: readonly number[], unit: Unit): number[] {
  const displayValues = amountsMl.map((amountMl) => getDisplayValue(amountMl, unit));
  return amountsMl
    .filter((amountMl, index) => displayValues.indexOf(getDisplayValue(amountMl, unit)) === index)
    .slice(0, MAX_RECENT_AMOUNT_COUNT)
    .sort((first, second) => first - second);
}

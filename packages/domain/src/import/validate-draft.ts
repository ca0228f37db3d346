import * as v from 'valibot';

import { MAX_LABEL_LENGTH, PAYLOAD_SCHEMAS } from '../records';
import { MAX_NOTE_LENGTH } from '../text';
import {
  BOTTLE_LIMITS_ML,
  HEAD_LIMITS_CM,
  HEIGHT_LIMITS_CM,
  MAX_SIDE_SECONDS,
  MAX_SLEEP_SECONDS,
  PUMP_SIDE_LIMITS_ML,
  PUMP_TOTAL_LIMITS_ML,
  TEMPERATURE_LIMITS_CELSIUS,
  WEIGHT_LIMITS_KG,
  convertFromMetric,
  roundToDecimals,
  type Limits,
  type Unit,
} from '../units';
import { RowError } from './import-errors';
import type { EntryDraft } from './import-format';

/** "1 to 500 ml (0.03 to 16.9 oz)". Both units appear, since no baby is chosen yet. */
function describeLimits({ min, max }: Limits, metricUnit: Unit, imperialUnit: Unit): string {
  const imperialMin = roundToDecimals(convertFromMetric(min, imperialUnit), 2);
  const imperialMax = roundToDecimals(convertFromMetric(max, imperialUnit), 1);
  return `${min} to ${max} ${metricUnit} (${imperialMin} to ${imperialMax} ${imperialUnit})`;
}

const FEED_SIDE_REASON = `One side of this breastfeed is over ${MAX_SIDE_SECONDS / 60} minutes.`;
const PUMP_SIDE_REASON = `One side of this pump session is outside ${describeLimits(PUMP_SIDE_LIMITS_ML, 'ml', 'oz')}.`;

const REASONS_BY_FIELD: Record<string, string> = {
  leftSeconds: FEED_SIDE_REASON,
  rightSeconds: FEED_SIDE_REASON,
  amountMl: `This bottle is outside ${describeLimits(BOTTLE_LIMITS_ML, 'ml', 'oz')}.`,
  leftMl: PUMP_SIDE_REASON,
  rightMl: PUMP_SIDE_REASON,
  totalMl: `This pump session is outside ${describeLimits(PUMP_TOTAL_LIMITS_ML, 'ml', 'oz')}.`,
  weightKg: `This weight is outside ${describeLimits(WEIGHT_LIMITS_KG, 'kg', 'lb')}.`,
  heightCm: `This height is outside ${describeLimits(HEIGHT_LIMITS_CM, 'cm', 'in')}.`,
  headCm: `This head size is outside ${describeLimits(HEAD_LIMITS_CM, 'cm', 'in')}.`,
  celsius: `This temperature is outside ${describeLimits(TEMPERATURE_LIMITS_CELSIUS, '°C', '°F')}.`,
  durationSeconds: `This sleep is over ${MAX_SLEEP_SECONDS / 3600} hours.`,
  note: `The note is over ${MAX_NOTE_LENGTH} characters.`,
  name: `The medicine’s name is over ${MAX_LABEL_LENGTH} characters.`,
  dose: `The dose is over ${MAX_LABEL_LENGTH} characters.`,
  food: `The list of foods is over ${MAX_LABEL_LENGTH} characters.`,
  color: `The color is over ${MAX_LABEL_LENGTH} characters.`,
};

/** Returns the payload with its text cleaned, or throws a `RowError` that names the limit. */
export function validateDraft({ type, payload }: EntryDraft): EntryDraft['payload'] {
  const result = v.safeParse(PAYLOAD_SCHEMAS[type], payload);
  if (!result.success) {
    const reason = REASONS_BY_FIELD[v.getDotPath(result.issues[0]) ?? ''];
    throw new RowError('over_limit', reason ?? 'A value in this row is too large to be logged.');
  }
  return result.output;
}

import { createFormatter, ENTRY_TYPES, type SummaryOptions } from '@baby-tracker/domain';

import { buildBaby, TEST_REGION } from './build-entries';

/** Every type, for the three days that end on the day of `TEST_NOW`. */
export const SUMMARY_OPTIONS: SummaryOptions = {
  baby: buildBaby({ sex: 'female', birthWeightKg: 3.3 }).payload,
  dateRange: { firstDate: '2027-01-06', lastDate: '2027-01-08' },
  types: ENTRY_TYPES,
  today: '2027-01-08',
  formatter: createFormatter(TEST_REGION, 'metric'),
};

import type { Payload } from '../records';
import { countDaysBetween } from '../time';

/** The due date is at 40 weeks of gestation, and a birth from 37 weeks is at term. */
const MAX_TERM_DAYS_BEFORE_DUE_DATE = 21;

/**
 * Returns the days to subtract from the age since birth to get the corrected age.
 * It is 0 for a birth at term and for a baby without a `dueDate`.
 */
export function getAgeCorrectionDays({ birthDate, dueDate }: Payload<'baby'>): number {
  const daysBeforeDueDate = dueDate === null ? 0 : countDaysBetween(birthDate, dueDate);
  return daysBeforeDueDate > MAX_TERM_DAYS_BEFORE_DUE_DATE ? daysBeforeDueDate : 0;
}

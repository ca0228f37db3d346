import { countDaysBetween, type LocalDate } from '../time';

/**
 * The birth date is day 1. The time of birth is not stored, so a day can begin up to 24 hours
 * early and never begins late. A phone west of the birthplace can have a `date` before
 * `birthDate`, which is also day 1.
 */
export function getDayOfLife(birthDate: LocalDate, date: LocalDate): number {
  return Math.max(0, countDaysBetween(birthDate, date)) + 1;
}

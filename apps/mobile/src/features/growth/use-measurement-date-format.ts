import { countMonthsBetween, type LocalDate } from '@baby-tracker/domain';

import { useToday } from '../../services/use-clock';
import { useFormatter } from '../forms/use-formatter';

/** Returns a format that gives "Dec 23", and adds the year once the date is a year old. */
export function useMeasurementDateFormat(): (date: LocalDate) => string {
  const { formatDate, formatMonthDay } = useFormatter();
  const today = useToday();
  return (date) => (countMonthsBetween(date, today) < 12 ? formatMonthDay(date) : formatDate(date));
}

import {
  getTrailingDateRange,
  listDates,
  type Formatter,
  type TrendPeriod,
} from '@baby-tracker/domain';

import { buildColumnAxis, type Axis } from '../../ui/charts/axis';

const DAYS_PER_WEEK = 7;

/** A week has room for a label and figures below every bar. */
export function isWeek({ dayCount }: TrendPeriod): boolean {
  return dayCount === DAYS_PER_WEEK;
}

/** Labels each day of a week, and every seventh day of a longer period, back from today. */
export function buildDayAxis(period: TrendPeriod, formatter: Formatter): Axis {
  const { today, dayCount } = period;
  const formatDate = isWeek(period) ? formatter.formatWeekday : formatter.formatMonthDay;
  const ticks = listDates(getTrailingDateRange(today, dayCount))
    .map((date, index) => ({ date, index }))
    .filter(({ index }) => isWeek(period) || (dayCount - 1 - index) % DAYS_PER_WEEK === 0)
    .map(({ date, index }) => ({
      value: index,
      label: date === today ? 'Today' : formatDate(date),
    }));
  return buildColumnAxis(dayCount, ticks);
}

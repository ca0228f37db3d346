import {
  addDays,
  getTrailingDateRange,
  type DateRange,
  type LocalDate,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { useToday } from '../../services/use-clock';
import { SegmentedControl, type SegmentOption } from '../../ui/controls/segmented-control';
import { DateField } from '../forms/date-field';

/** Pumping can begin before the birth. */
const MAX_DAYS_BEFORE_BIRTH = 90;

const PERIOD_OPTIONS: SegmentOption<number | 'custom'>[] = [
  { value: 3, label: '3 days' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 'custom', label: 'Custom' },
];

/** A number of days that end today, or custom dates. */
export type Period = number | DateRange;

export function getPeriodDates(period: Period, today: LocalDate): DateRange {
  return typeof period === 'number' ? getTrailingDateRange(today, period) : period;
}

interface DateRangeChooserProps {
  period: Period;
  birthDate: LocalDate;
  onChange: (period: Period) => void;
}

export function DateRangeChooser({
  period,
  birthDate,
  onChange,
}: DateRangeChooserProps): ReactNode {
  const today = useToday();
  const { firstDate, lastDate } = getPeriodDates(period, today);
  const minimumDate = addDays(birthDate, -MAX_DAYS_BEFORE_BIRTH);
  const isCustom = typeof period !== 'number';
  return (
    <>
      <SegmentedControl
        label="Dates"
        options={PERIOD_OPTIONS}
        value={isCustom ? 'custom' : period}
        onChange={(value) => onChange(typeof value === 'number' ? value : { firstDate, lastDate })}
      />
      {isCustom && (
        <>
          <DateField
            label="From"
            value={firstDate}
            minimumDate={minimumDate}
            maximumDate={today}
            onChange={(date) =>
              onChange({ firstDate: date, lastDate: date > lastDate ? date : lastDate })
            }
          />
          <DateField
            label="To"
            value={lastDate}
            minimumDate={minimumDate}
            maximumDate={today}
            onChange={(date) =>
              onChange({ firstDate: date < firstDate ? date : firstDate, lastDate: date })
            }
          />
        </>
      )}
    </>
  );
}

import { sumBy, type DayTotals } from '../entries';
import type { Formatter } from '../format';
import type { LocalDate } from '../time';
import { formatColumnValue, type ColumnGroup, type SummaryActivity } from './summary-columns';

/** One activity's figures in one row. */
export interface SummaryCell {
  group: ColumnGroup;
  /** One text for each of `group.columns`. Null is shown as "not recorded". */
  values: string[] | null;
  /** True if a pump session has no volume, which makes the total a lower bound. */
  hasMissingVolume: boolean;
}

export interface SummaryRow {
  label: string;
  cells: SummaryCell[];
}

export interface SummaryChart {
  activity: SummaryActivity;
  title: string;
  maxLabel: string;
  /** Each day's fraction of the highest day, oldest first. Null if it is not recorded. */
  fractions: (number | null)[];
}

export interface DayContext {
  groups: ColumnGroup[];
  today: LocalDate;
  formatter: Formatter;
}

function hasMissingVolume(group: ColumnGroup, day: DayTotals): boolean {
  return group.activity === 'pump' && day.missingVolumeCount > 0;
}

function buildMeanCell(group: ColumnGroup, days: DayTotals[], formatter: Formatter): SummaryCell {
  const recordedDays = days.filter(group.isRecorded);
  if (recordedDays.length === 0) {
    return { group, values: null, hasMissingVolume: false };
  }
  return {
    group,
    values: group.columns.map((column) => {
      const mean = sumBy(recordedDays, column.getValue) / recordedDays.length;
      return formatColumnValue(column, mean, formatter);
    }),
    hasMissingVolume: recordedDays.some((day) => hasMissingVolume(group, day)),
  };
}

export function buildDayRow(day: DayTotals, { groups, today, formatter }: DayContext): SummaryRow {
  const dateText = `${formatter.formatWeekday(day.date)}, ${formatter.formatDate(day.date)}`;
  return {
    label: day.date === today ? `${dateText} (so far)` : dateText,
    cells: groups.map((group) => buildMeanCell(group, [day], formatter)),
  };
}

/** Like Trends, it leaves out today, unrecorded days and days with a missing pump volume. */
export function buildAverageRow(
  days: DayTotals[],
  { groups, today, formatter }: DayContext,
): SummaryRow {
  return {
    label: 'Daily average',
    cells: groups.map((group) => {
      const completeDays = days.filter(
        (day) => day.date !== today && !hasMissingVolume(group, day),
      );
      return buildMeanCell(group, completeDays, formatter);
    }),
  };
}

/** Returns one chart for the headline figure of each group. */
export function buildCharts(days: DayTotals[], { groups, formatter }: DayContext): SummaryChart[] {
  return groups.flatMap(({ activity, headlineNoun, isRecorded, columns }) =>
    columns.slice(0, 1).map((column) => {
      const maxValue = days.reduce((max, day) => Math.max(max, column.getValue(day)), 0);
      return {
        activity,
        title: `${headlineNoun} each day`,
        maxLabel: formatColumnValue(column, maxValue, formatter),
        fractions: days.map((day) =>
          isRecorded(day) ? column.getValue(day) / Math.max(maxValue, 1) : null,
        ),
      };
    }),
  );
}

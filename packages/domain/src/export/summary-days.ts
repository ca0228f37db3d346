import type { DayTotals } from '../entries';
import { formatCount, joinDetails, type Formatter } from '../format';
import type { LocalDate } from '../time';
import {
  formatColumnValue,
  type ColumnGroup,
  type SummaryActivity,
  type SummaryColumn,
} from './summary-columns';
import { splitIntoChunks, sumBy } from '../utilities';

export const NOT_RECORDED = 'not recorded';
/** Beyond this many days, a bar is the mean of several. */
const MAX_BAR_COUNT = 31;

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
  caption: string;
  /** Each bar's fraction of the tallest, oldest first. Null if it is not recorded. */
  fractions: (number | null)[];
}

export interface DayContext {
  groups: ColumnGroup[];
  today: LocalDate;
  formatter: Formatter;
}

export function hasRecordedCell({ cells }: SummaryRow): boolean {
  return cells.some(({ values }) => values !== null);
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
    values: group.columns.map((column) =>
      formatColumnValue(column, calculateMean(recordedDays, column), formatter),
    ),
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

function calculateMean(days: DayTotals[], { getValue }: SummaryColumn): number {
  return sumBy(days, getValue) / days.length;
}

/** Returns one chart for the headline figure of each group. */
export function buildCharts(days: DayTotals[], { groups, formatter }: DayContext): SummaryChart[] {
  const daysPerBar = Math.max(1, Math.ceil(days.length / MAX_BAR_COUNT));
  const barDays = splitIntoChunks(days, daysPerBar);
  return groups.map(({ activity, headlineNoun, isRecorded, columns: [column] }) => {
    const means = barDays
      .map((chunk) => chunk.filter(isRecorded))
      .map((chunk) => (chunk.length === 0 ? null : calculateMean(chunk, column)));
    const maxMean = Math.max(...means.map((mean) => mean ?? 0));
    return {
      activity,
      title: `${headlineNoun} a day`,
      caption: joinDetails([
        `${formatCount(daysPerBar, 'day')} a bar`,
        `tallest ${formatColumnValue(column, maxMean, formatter)}`,
      ]),
      fractions: means.map((mean) => (mean === null || mean === 0 ? mean : mean / maxMean)),
    };
  });
}

import { calculateDailyTotals, calculateTotals } from '../entries';
import { formatAge, joinDetails, type Formatter } from '../format';
import { compareGrowthEntries } from '../growth';
import { getAgeCorrectionDays } from '../growth/corrected-age';
import { filterByType, type EntryContent, type EntryType, type Payload } from '../records';
import { getTimeRange, type DateRange, type LocalDate } from '../time';
import { listColumnGroups, type SummaryActivity } from './summary-columns';
import {
  buildAverageRow,
  buildCharts,
  buildDayRow,
  type SummaryChart,
  type SummaryRow,
} from './summary-days';
import { buildGrowthRow, type GrowthRow } from './summary-growth';
import { buildSummaryLists, type SummaryList } from './summary-lists';

export interface SummaryOptions {
  baby: Payload<'baby'>;
  dateRange: DateRange;
  types: readonly EntryType[];
  today: LocalDate;
  formatter: Formatter;
}

interface SummaryHighlight {
  activity: SummaryActivity | 'growth';
  value: string;
  label: string;
}

/** What the e-mail's text, the PDF and the preview show. Its texts are formatted but not escaped. */
export interface Summary {
  babyName: string;
  /** The age on the last selected date. */
  ageText: string;
  /** "born Nov 25, 2026", followed by the due date if percentiles use a corrected age. */
  birthText: string;
  dateRangeText: string;
  highlights: SummaryHighlight[];
  charts: SummaryChart[];
  averageRow: SummaryRow;
  /** The latest first. Empty unless a type with daily totals has an entry. */
  dayRows: SummaryRow[];
  /** Null unless the type "growth" is selected. `rows` has the latest first. */
  growth: { birthWeightText: string | null; rows: GrowthRow[] } | null;
  lists: SummaryList[];
}

/** "Jan 2 to Jan 8, 2027", "Dec 30, 2026 to Jan 8, 2027" or, for one day, "Jan 8, 2027". */
export function formatDateRange({ firstDate, lastDate }: DateRange, formatter: Formatter): string {
  if (firstDate === lastDate) {
    return formatter.formatDate(lastDate);
  }
  const isSameYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  const formatFirstDate = isSameYear ? formatter.formatMonthDay : formatter.formatDate;
  return `${formatFirstDate(firstDate)} to ${formatter.formatDate(lastDate)}`;
}

function describeBirth(baby: Payload<'baby'>, { formatDate }: Formatter): string {
  return joinDetails([
    `born ${formatDate(baby.birthDate)}`,
    baby.dueDate !== null && getAgeCorrectionDays(baby) > 0 && `due ${formatDate(baby.dueDate)}`,
  ]);
}

function selectEntries(
  entries: readonly EntryContent[],
  { dateRange, types, formatter }: SummaryOptions,
): EntryContent[] {
  const { startTime, endTime } = getTimeRange(dateRange, formatter.timeZone);
  return entries
    .filter(({ type }) => types.includes(type))
    .filter((entry) =>
      entry.type === 'growth'
        ? entry.payload.date >= dateRange.firstDate && entry.payload.date <= dateRange.lastDate
        : entry.occurredAt >= startTime && entry.occurredAt < endTime,
    );
}

function summarizeGrowth(
  entries: readonly EntryContent[],
  { baby, formatter }: SummaryOptions,
): Summary['growth'] {
  return {
    birthWeightText:
      baby.birthWeightKg === null ? null : formatter.formatWeight(baby.birthWeightKg),
    rows: filterByType(entries, 'growth')
      .sort(compareGrowthEntries)
      .reverse()
      .map(({ payload }) => buildGrowthRow(payload, baby, formatter)),
  };
}

/** An activity that has no average yet shows today's figure. */
function listDailyHighlights(averageRow: SummaryRow, todayRow?: SummaryRow): SummaryHighlight[] {
  return averageRow.cells.flatMap(({ group, values }, index) => {
    const value = (values ?? todayRow?.cells[index]?.values)?.[0];
    const noun = value === '1' ? group.headlineNoun.replace(/s$/, '') : group.headlineNoun;
    const label = `${noun} ${values === null ? 'today' : 'a day'}`;
    return value === undefined ? [] : [{ activity: group.activity, value, label }];
  });
}

function listWeightHighlights(growthRows: GrowthRow[]): SummaryHighlight[] {
  const [weight] = growthRows.flatMap((row) => row.weight ?? []);
  if (weight === undefined) {
    return [];
  }
  return [
    { activity: 'growth', value: weight.valueText, label: weight.percentile?.label ?? 'weight' },
  ];
}

/** Entries outside `options.types` and `options.dateRange` are ignored. */
export function buildSummary(entries: readonly EntryContent[], options: SummaryOptions): Summary {
  const { baby, dateRange, types, today, formatter } = options;
  const selectedEntries = selectEntries(entries, options);
  const days = calculateDailyTotals(selectedEntries, dateRange, formatter.timeZone).filter(
    ({ date, entryCount }) => date >= baby.birthDate || entryCount > 0,
  );
  const groups = listColumnGroups(calculateTotals(selectedEntries));
  const context = { groups, today, formatter };
  const averageRow = buildAverageRow(days, context);
  const dayRows = groups.length === 0 ? [] : days.map((day) => buildDayRow(day, context)).reverse();
  const growth = types.includes('growth') ? summarizeGrowth(selectedEntries, options) : null;
  const todayRow = dateRange.lastDate === today ? dayRows[0] : undefined;
  const dailyHighlights = listDailyHighlights(averageRow, todayRow);
  return {
    babyName: baby.name,
    ageText: formatAge(baby.birthDate, dateRange.lastDate),
    birthText: describeBirth(baby, formatter),
    dateRangeText: formatDateRange(dateRange, formatter),
    // A pediatrician asks about feeds, wet diapers and weight first.
    highlights: [
      ...dailyHighlights.slice(0, 2),
      ...listWeightHighlights(growth?.rows ?? []),
      ...dailyHighlights.slice(2),
    ],
    charts: buildCharts(days, context),
    averageRow,
    dayRows,
    growth,
    lists: buildSummaryLists(selectedEntries, formatter),
  };
}

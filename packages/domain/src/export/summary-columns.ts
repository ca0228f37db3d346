import { BOTTLE_CONTENT_LABELS } from '../bottles';
import type { EntryTotals } from '../entries';
import { formatCompactDuration, type Formatter } from '../format';
import { BOTTLE_CONTENTS } from '../records';
import { METRIC_DEFINITIONS } from '../trends/trend-metrics';
import { roundToDecimals } from '../units';

export type SummaryActivity = 'feed' | 'diaper' | 'pump' | 'sleep';

export interface SummaryColumn {
  label: string;
  kind: 'count' | 'minutes' | 'hours' | 'volume';
  /** Durations are in seconds, and volumes in milliliters. */
  getValue: (totals: EntryTotals) => number;
}

/** The first is the group's headline figure. */
type Columns = [SummaryColumn, ...SummaryColumn[]];

/** Columns that are recorded or not recorded together. */
export interface ColumnGroup {
  activity: SummaryActivity;
  label: string;
  isRecorded: (totals: EntryTotals) => boolean;
  columns: Columns;
  /** Names the headline figure, as in "9 feeds a day". */
  headlineNoun: string;
}

export function formatColumnValue(
  { kind }: SummaryColumn,
  value: number,
  formatter: Formatter,
): string {
  switch (kind) {
    case 'count':
      return formatter.formatNumber(roundToDecimals(value, 1));
    case 'minutes':
      return `${formatter.formatNumber(Math.round(value / 60))} min`;
    case 'hours':
      return formatCompactDuration(value);
    case 'volume':
      return formatter.formatVolume(value);
  }
}

const BREASTFEED_COLUMNS: Columns = [
  { label: 'Breastfeeds', kind: 'count', getValue: (totals) => totals.breastfeedCount },
  { label: 'Nursing', kind: 'minutes', getValue: (totals) => totals.nursingSeconds },
];

/** "Breast milk" alone could be read as including what was nursed. */
const BOTTLE_COLUMN_LABELS = { ...BOTTLE_CONTENT_LABELS, breast_milk: 'Bottled breast milk' };

function listBottleColumns(rangeTotals: EntryTotals): Columns {
  const contents = BOTTLE_CONTENTS.filter((content) => rangeTotals.bottleMlByContent[content] > 0);
  return [
    { label: 'Bottles', kind: 'count', getValue: (totals) => totals.bottleCount },
    ...contents.map((content): SummaryColumn => ({
      label: BOTTLE_COLUMN_LABELS[content],
      kind: 'volume',
      getValue: (totals) => totals.bottleMlByContent[content],
    })),
  ];
}

/** "Feeds" means breastfeeds plus bottles, so it appears only when the summary holds both. */
function getFeedingColumns(
  rangeTotals: EntryTotals,
): Pick<ColumnGroup, 'columns' | 'headlineNoun'> {
  if (rangeTotals.bottleCount === 0) {
    return { headlineNoun: 'breastfeeds', columns: BREASTFEED_COLUMNS };
  }
  if (rangeTotals.breastfeedCount === 0) {
    return { headlineNoun: 'bottles', columns: listBottleColumns(rangeTotals) };
  }
  return {
    headlineNoun: 'feeds',
    columns: [
      { label: 'Feeds', kind: 'count', getValue: (totals) => totals.feedCount },
      ...BREASTFEED_COLUMNS,
      ...listBottleColumns(rangeTotals),
    ],
  };
}

/** Returns the groups that have an entry in `rangeTotals`. */
export function listColumnGroups(rangeTotals: EntryTotals): ColumnGroup[] {
  const groups: ColumnGroup[] = [
    {
      activity: 'feed',
      label: 'Feeding',
      isRecorded: METRIC_DEFINITIONS.feeds.isRecorded,
      ...getFeedingColumns(rangeTotals),
    },
    {
      activity: 'diaper',
      label: 'Diapers',
      isRecorded: METRIC_DEFINITIONS.diapers.isRecorded,
      headlineNoun: 'wet',
      columns: [
        { label: 'Wet', kind: 'count', getValue: (totals) => totals.wetCount },
        { label: 'Dirty', kind: 'count', getValue: (totals) => totals.dirtyCount },
      ],
    },
    {
      activity: 'pump',
      label: 'Pumping',
      isRecorded: (totals) => totals.pumpSessionCount > totals.missingVolumeCount,
      headlineNoun: 'pumped',
      columns: [{ label: 'Pumped', kind: 'volume', getValue: (totals) => totals.pumpedMl }],
    },
    {
      activity: 'sleep',
      label: 'Sleep',
      isRecorded: METRIC_DEFINITIONS.sleepMinutes.isRecorded,
      headlineNoun: 'asleep',
      columns: [{ label: 'Total', kind: 'hours', getValue: (totals) => totals.sleepSeconds }],
    },
  ];
  return groups.filter(({ isRecorded }) => isRecorded(rangeTotals));
}

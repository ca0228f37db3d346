import {
  describeAveragePart,
  getTrendChartUnit,
  roundToDecimals,
  TREND_PART_LABELS,
  type Formatter,
  type TrendDay,
  type TrendPartId,
  type TrendSeries,
  type TrendValue,
  type UnitSystem,
} from '@baby-tracker/domain';

import type { AxisTick } from '../../ui/charts/axis';
import type { LabelRow } from '../../ui/charts/axis-labels';
import type { BarSeries } from '../../ui/charts/bar-plot';
import type { LegendItem } from '../../ui/charts/legend';
import type { Activity, Colors } from '../../ui/theme/tokens';

interface DayMarker {
  marker: string;
  label: string;
}

const NOT_RECORDED: DayMarker = { marker: '–', label: 'Not recorded' };
const MISSING_VOLUME: DayMarker = { marker: '?', label: 'Volume missing' };

export function getDayMarker({ value, hasMissingVolume }: TrendDay): DayMarker | null {
  if (value === null) {
    return NOT_RECORDED;
  }
  return hasMissingVolume ? MISSING_VOLUME : null;
}

function getPartColor(partId: TrendPartId, colors: Colors): string {
  return {
    left: colors.pump.strong,
    right: colors.pump.accent,
    unsplit: `${colors.pump.accent}80`,
    breast: colors.feed.accent,
    bottle: colors.bottle.accent,
    wet: colors.diaper.accent,
    dirty: colors.diaper.strong,
  }[partId];
}

function getPartAmount(value: TrendValue | null, partId: TrendPartId): number {
  return value?.parts.find(({ id }) => id === partId)?.amount ?? 0;
}

/** Returns the parts that some day has. Volumes that are never split by side need no parts. */
function listPartIds({ days }: TrendSeries): TrendPartId[] {
  const allPartIds = new Set(days.flatMap(({ value }) => value?.parts.map(({ id }) => id) ?? []));
  const partIds = [...allPartIds].filter((partId) =>
    days.some(({ value }) => getPartAmount(value, partId) > 0),
  );
  return partIds.every((partId) => partId === 'unsplit') ? [] : partIds;
}

/** One diaper can be both wet and dirty, so those parts do not add up to the total. */
function hasOverlappingParts({ metric }: TrendSeries): boolean {
  return metric === 'diapers';
}

export function buildBarStacks(
  series: TrendSeries,
  { tone, colors, units }: { tone: Activity; colors: Colors; units: UnitSystem },
): BarSeries[][] {
  const { convertAmount } = getTrendChartUnit(series.metric, units);
  const parts = listPartIds(series).map((partId) => ({
    color: getPartColor(partId, colors),
    values: series.days.map(({ value }) => convertAmount(getPartAmount(value, partId))),
  }));
  if (parts.length === 0) {
    const values = series.days.map(({ value }) => convertAmount(value?.total ?? 0));
    return [[{ color: colors[tone].accent, values }]];
  }
  return hasOverlappingParts(series) ? parts.map((part) => [part]) : [parts];
}

/** The label of each part includes its average. */
export function buildLegendItems(
  series: TrendSeries,
  colors: Colors,
  formatter: Formatter,
): LegendItem[] {
  const partItems = listPartIds(series).map((partId) => ({
    label: describeAveragePart(series, partId, formatter),
    color: getPartColor(partId, colors),
  }));
  return [...partItems, ...new Set(series.days.flatMap((day) => getDayMarker(day) ?? []))];
}

function buildFigures(
  { metric, days }: TrendSeries,
  formatter: Formatter,
  getAmount: (value: TrendValue) => number,
): AxisTick[] {
  const { convertAmount, decimalCount } = getTrendChartUnit(metric, formatter.units);

  function formatFigure({ value, hasMissingVolume }: TrendDay): string {
    if (value === null) {
      return NOT_RECORDED.marker;
    }
    const text = formatter.formatNumber(
      roundToDecimals(convertAmount(getAmount(value)), decimalCount),
    );
    if (hasMissingVolume) {
      return value.total === 0 ? MISSING_VOLUME.marker : `${text}+`;
    }
    return metric === 'pumpSessions' ? `${text}×` : text;
  }

  return days.map((day, index) => ({ value: index, label: formatFigure(day) }));
}

/** Returns the lines of figures below the bars: the totals, or each part where parts overlap. */
export function buildFigureRows(
  series: TrendSeries,
  tone: Activity,
  formatter: Formatter,
): LabelRow[] {
  if (hasOverlappingParts(series)) {
    return listPartIds(series).map((partId) => ({
      heading: TREND_PART_LABELS[partId].toLowerCase(),
      color: tone,
      ticks: buildFigures(series, formatter, (value) => getPartAmount(value, partId)),
    }));
  }
  const ticks = buildFigures(series, formatter, ({ total }) => total);
  const heading = getTrendChartUnit(series.metric, formatter.units).label;
  // Session counts stand below the volumes, and "3×" needs no heading.
  return [series.metric === 'pumpSessions' ? { ticks } : { heading, color: tone, ticks }];
}

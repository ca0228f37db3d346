import {
  describeRhythmDay,
  hasTrendData,
  MINUTES_PER_DAY,
  RHYTHM_LABELS,
  RHYTHM_TYPES,
  type RhythmDay,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { buildDayAxis } from './day-axis';
import { METRIC_STYLES } from './metric-styles';
import { TrendCard } from './trend-card';
import { TrendHeadline } from './trend-headline';
import type { TrendsData } from './use-trends';
import { ColumnChart, type ColumnDescription } from '../../ui/charts/column-chart';
import { Legend } from '../../ui/charts/legend';
import { SpanPlot } from '../../ui/charts/span-plot';
import { useColors } from '../../ui/theme/theme';
import { useFormatter } from '../forms/use-formatter';

const CARD_STYLE = METRIC_STYLES.feedIntervalMinutes;
const CHART_HEIGHT = 208;
const AXIS_HOURS = [0, 6, 12, 18];

/** Each day as a column from midnight down to midnight. Renders nothing without a feed or a sleep. */
export function RhythmCard({ period, trends, rhythm }: TrendsData): ReactNode {
  const formatter = useFormatter();
  const colors = useColors();
  const series = RHYTHM_TYPES.map((type) => ({
    label: RHYTHM_LABELS[type],
    color: colors[type].accent,
    spans: rhythm.flatMap(({ blocks }, columnIndex) =>
      blocks
        .filter((block) => block.type === type)
        .map(({ startMinute, endMinute }) => ({ columnIndex, start: startMinute, end: endMinute })),
    ),
  })).filter(({ spans }) => spans.length > 0);
  if (series.length === 0) {
    return null;
  }
  const tracks = {
    color: colors.track,
    spans: rhythm.map((_, columnIndex) => ({ columnIndex, start: 0, end: MINUTES_PER_DAY })),
  };
  const axes = {
    xAxis: buildDayAxis(period, formatter),
    yAxis: {
      start: MINUTES_PER_DAY,
      end: 0,
      ticks: AXIS_HOURS.map((hour) => ({ value: hour * 60, label: formatter.formatHour(hour) })),
    },
  };

  function describeDay(day: RhythmDay): ColumnDescription {
    return {
      name: formatter.formatRelativeDate(day.date, period.today),
      ...describeRhythmDay(day, formatter),
    };
  }

  return (
    <TrendCard
      {...CARD_STYLE}
      headline={
        hasTrendData(trends.feedIntervalMinutes) && (
          <TrendHeadline series={trends.feedIntervalMinutes} suffix="between feeds" />
        )
      }
      days={rhythm}
      describeDay={describeDay}
    >
      <ColumnChart
        {...axes}
        label={`${CARD_STYLE.label} chart, last ${period.dayCount} days`}
        tone={CARD_STYLE.tone}
        height={CHART_HEIGHT}
        columns={rhythm}
        describeColumn={describeDay}
      >
        <SpanPlot {...axes} series={[tracks, ...series]} />
      </ColumnChart>
      <Legend items={series} />
    </TrendCard>
  );
}

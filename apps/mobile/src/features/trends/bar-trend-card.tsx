import {
  describeTrendDay,
  formatTrendAverage,
  hasTrendData,
  joinDetails,
  type TrendDay,
  type TrendPeriod,
  type TrendSeries,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';

import { buildBarStacks, buildFigureRows, buildLegendItems, getDayMarker } from './bar-chart-model';
import { buildDayAxis, isWeek } from './day-axis';
import { METRIC_STYLES } from './metric-styles';
import { TrendCard } from './trend-card';
import { TrendHeadline } from './trend-headline';
import { BarPlot, buildBarAxis } from '../../ui/charts/bar-plot';
import { ColumnChart, type ColumnDescription } from '../../ui/charts/column-chart';
import { Legend } from '../../ui/charts/legend';
import { useColors } from '../../ui/theme/theme';
import { useFormatter } from '../forms/use-formatter';

const CHART_HEIGHT = 108;

interface BarTrendCardProps {
  period: TrendPeriod;
  series: TrendSeries;
  /** Shown as figures beside those of `series`, without bars. */
  secondarySeries?: TrendSeries;
}

/** Renders nothing for a series without data. */
export function BarTrendCard({ period, series, secondarySeries }: BarTrendCardProps): ReactNode {
  const formatter = useFormatter();
  const colors = useColors();
  if (!hasTrendData(series)) {
    return null;
  }
  const cardProps = METRIC_STYLES[series.metric];
  const { label, tone } = cardProps;
  const stacks = buildBarStacks(series, { tone, colors, units: formatter.units });
  const axes = {
    xAxis: buildDayAxis(period, formatter),
    yAxis: buildBarAxis(stacks, formatter.formatNumber),
  };
  const figureSeries = secondarySeries ? [series, secondarySeries] : [series];
  const secondaryAverage = secondarySeries && formatTrendAverage(secondarySeries, formatter);

  function describeDay(day: TrendDay): ColumnDescription {
    const { title, detail } = describeTrendDay(series.metric, day, formatter);
    const secondaryDay = secondarySeries?.days.find(
      ({ date, value }) => date === day.date && value !== null,
    );
    const secondaryText =
      secondarySeries &&
      secondaryDay &&
      describeTrendDay(secondarySeries.metric, secondaryDay, formatter).title;
    return {
      name: formatter.formatRelativeDate(day.date, period.today),
      title,
      detail: joinDetails([secondaryText, detail]),
    };
  }

  return (
    <TrendCard
      {...cardProps}
      headline={<TrendHeadline series={series} />}
      caption={isWeek(period) && secondaryAverage ? `${secondaryAverage} a day` : undefined}
      days={series.days}
      describeDay={describeDay}
    >
      <ColumnChart
        {...axes}
        label={`${label} chart, last ${period.dayCount} days`}
        tone={tone}
        height={CHART_HEIGHT}
        columns={series.days}
        describeColumn={describeDay}
        figureRows={
          isWeek(period)
            ? figureSeries.flatMap((item) => buildFigureRows(item, tone, formatter))
            : []
        }
      >
        <BarPlot
          {...axes}
          stacks={stacks}
          markers={series.days.map((day) => getDayMarker(day)?.marker ?? null)}
        />
      </ColumnChart>
      <Legend items={buildLegendItems(series, colors, formatter)} />
    </TrendCard>
  );
}

import {
  buildGrowthChart,
  describeGrowthAssessment,
  describeGrowthChange,
  formatCount,
  formatGrowthValue,
  GROWTH_INDICATOR_LABELS,
  joinDetails,
  type Baby,
  type Entry,
  type GrowthChartPoint,
  type GrowthIndicator,
} from '@baby-tracker/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssessmentNotice } from './assessment-notice';
import { useMeasurementDateFormat } from './use-measurement-date-format';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { PercentileChart } from '../../ui/charts/percentile-chart';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors, useIsCompact } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import { useFormatter } from '../forms/use-formatter';

const INDICATOR_NOUNS: Record<GrowthIndicator, string> = {
  weight: 'weight',
  length: 'height',
  head_circumference: 'head size',
};

function EmptyChart({ indicator }: { indicator: GrowthIndicator }): ReactNode {
  return (
    <Card style={{ flexGrow: 1 }}>
      <EmptyState
        illustration={<StickerHalo name="flower" tone="growth" />}
        title={`No ${INDICATOR_NOUNS[indicator]} yet.`}
        message="Add one from home or a check-up to start the curve."
      />
    </Card>
  );
}

interface GrowthChartCardProps {
  baby: Baby;
  indicator: GrowthIndicator;
  entries: Entry<'growth'>[];
}

/** The chart of `indicator`, led by the touched measurement or else the latest. */
export function GrowthChartCard({ baby, indicator, entries }: GrowthChartCardProps): ReactNode {
  const { growth } = useColors();
  const isCompact = useIsCompact();
  const formatter = useFormatter();
  const formatMeasurementDate = useMeasurementDateFormat();
  const { unit, ageAxis, points, bands, bandCaption } = useMemo(
    () => buildGrowthChart(baby.payload, indicator, entries),
    [baby, indicator, entries],
  );
  // A save rebuilds `points`, which returns the selection to the latest measurement.
  const [touchedPoint, setTouchedPoint] = useState<GrowthChartPoint>();
  const point = points.find((candidate) => candidate === touchedPoint) ?? points.at(-1);
  if (point === undefined) {
    return <EmptyChart indicator={indicator} />;
  }
  const selectedIndex = points.indexOf(point);
  const valueText = formatGrowthValue(indicator, point.value, formatter);
  const assessmentLabels = describeGrowthAssessment(point.assessment, formatter);
  const detailText = joinDetails([formatMeasurementDate(point.date), assessmentLabels?.label]);
  return (
    <>
      <Card gap={8}>
        <Column accessible gap={2}>
          <Row wraps justify="space-between">
            <Text variant={isCompact ? 'title' : 'display'}>{valueText}</Text>
            {assessmentLabels && (
              <View aria-hidden style={[styles.badge, { backgroundColor: growth.tint }]}>
                <Text variant="labelSmall" color="growth">
                  {assessmentLabels.shortLabel}
                </Text>
              </View>
            )}
          </Row>
          <Text variant="captionStrong">{detailText}</Text>
          <Text variant="caption" color="textMuted">
            {describeGrowthChange(points.slice(0, selectedIndex + 1), formatter) ??
              'First measurement'}
          </Text>
        </Column>
        <PercentileChart
          label={`${GROWTH_INDICATOR_LABELS[indicator]} chart, ${formatCount(points.length, 'measurement')}`}
          valueText={`${valueText}, ${detailText}`}
          selectedIndex={selectedIndex}
          onSelect={(index) => setTouchedPoint(points[index])}
          xAxis={{
            start: 0,
            end: ageAxis.maxAgeDays,
            ticks: ageAxis.ticks.map(({ ageDays, label }) => ({ value: ageDays, label })),
          }}
          points={points.map(({ ageDays, chartValue }) => ({ x: ageDays, y: chartValue }))}
          bands={bands.map(({ ageDays, ...percentiles }) => ({ x: ageDays, ...percentiles }))}
          formatTick={(value) => `${formatter.formatNumber(value)} ${unit}`}
        />
        {bandCaption !== null && (
          <Text variant="caption" color="textMuted">
            {bandCaption}
          </Text>
        )}
      </Card>
      <AssessmentNotice baby={baby} assessment={point.assessment} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADIUS.pill },
});

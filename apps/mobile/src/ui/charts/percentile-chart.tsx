import { DashPathEffect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AreaRange, Line, Scatter, type PointsArray } from 'victory-native';

import { buildValueAxis, getAxisFraction, type Axis, type AxisTick } from './axis';
import { getAxisPercent, Gutter, HorizontalLabels, VerticalLabels } from './axis-labels';
import { Plot, type PlotGeometry, type PlotPoint } from './plot';
import { Scrubber, type ScrubberProps } from './scrubber';
import { Column, Row } from '../layout/stacks';
import { useColors, useIsCompact } from '../theme/theme';
import { RADIUS, TYPOGRAPHY } from '../theme/tokens';

const INTERVAL_COUNT = 7;
const BAND_LABEL_WIDTH = 24;
const POINT_RADIUS = 4;
const SELECTION_SIZE = 18;
/** Beyond this count the rings around the points would hide the line. */
const MAX_RINGED_POINT_COUNT = 16;

type Percentile = 'p3' | 'p15' | 'p50' | 'p85' | 'p97';
type BandPoint = Record<'x' | Percentile, number>;

function Bands({
  bands,
  color,
  geometry,
}: {
  bands: BandPoint[];
  color: string;
  geometry: PlotGeometry;
}): ReactNode {
  function projectCurve(percentile: Percentile): PointsArray {
    return geometry.projectPoints(bands.map((band) => ({ x: band.x, y: band[percentile] })));
  }

  return (
    <>
      <AreaRange
        upperPoints={projectCurve('p97')}
        lowerPoints={projectCurve('p3')}
        color={color}
        opacity={0.18}
      />
      <AreaRange
        upperPoints={projectCurve('p85')}
        lowerPoints={projectCurve('p15')}
        color={color}
        opacity={0.18}
      />
      <Line points={projectCurve('p50')} color={color} strokeWidth={1.5}>
        <DashPathEffect intervals={[3, 4]} />
      </Line>
    </>
  );
}

/** Omits the 15th and 85th percentiles where their labels would overlap the others. */
function buildBandTicks(
  { p3, p15, p50, p85, p97 }: BandPoint,
  yAxis: Axis,
  height: number,
): AxisTick[] {
  const mainTicks = [
    { value: p3, label: '3rd' },
    { value: p50, label: '50th' },
    { value: p97, label: '97th' },
  ];
  const smallestGap = height * (getAxisFraction(yAxis, p15) - getAxisFraction(yAxis, p3));
  return smallestGap < TYPOGRAPHY.micro.lineHeight
    ? mainTicks
    : [...mainTicks, { value: p15, label: '15th' }, { value: p85, label: '85th' }];
}

interface PercentileChartProps extends Pick<
  ScrubberProps,
  'label' | 'selectedIndex' | 'valueText' | 'onSelect'
> {
  xAxis: Axis;
  /** In the order of `x`. There must be at least one. */
  points: PlotPoint[];
  /** May be empty, or cover only a part of `xAxis`. */
  bands: BandPoint[];
  formatTick: (value: number) => string;
}

/** A line of measurements over the bands from the 3rd to the 97th percentile. */
export function PercentileChart({
  xAxis,
  points,
  bands,
  formatTick,
  ...scrubberProps
}: PercentileChartProps): ReactNode {
  const { growth, surface } = useColors();
  const height = useIsCompact() ? 170 : 220;
  // Without bands, one unit around the points keeps a small change from filling the plot.
  const margin = bands.length === 0 ? 1 : 0;
  const values = [
    ...points.flatMap(({ y }) => [Math.max(0, y - margin), y + margin]),
    ...bands.flatMap(({ p3, p97 }) => [p3, p97]),
  ];
  const yAxis = buildValueAxis(values, INTERVAL_COUNT, formatTick);
  // The labels stand at the right edge, so bands that end earlier have none.
  const edgeBand = bands.filter(({ x }) => getAxisFraction(xAxis, x) > 0.99).at(-1);
  const selectedPoint = points[scrubberProps.selectedIndex];
  const hasRings = points.length <= MAX_RINGED_POINT_COUNT;
  return (
    <Column gap={8} style={styles.chart}>
      <Row gap={4} align="stretch">
        <Row flex={1} gap={0} align="stretch">
          <VerticalLabels axis={yAxis} />
          <Scrubber
            {...scrubberProps}
            height={height}
            fractions={points.map(({ x }) => getAxisFraction(xAxis, x))}
          >
            <Plot xAxis={xAxis} yAxis={yAxis}>
              {(geometry) => {
                const linePoints = geometry.projectPoints(points);
                return (
                  <>
                    {bands.length > 0 && (
                      <Bands bands={bands} color={growth.accent} geometry={geometry} />
                    )}
                    <Line
                      points={linePoints}
                      color={growth.strong}
                      strokeWidth={2.5}
                      strokeJoin="round"
                    />
                    {hasRings && (
                      <Scatter points={linePoints} radius={POINT_RADIUS + 1.5} color={surface} />
                    )}
                    <Scatter
                      points={linePoints}
                      radius={hasRings ? POINT_RADIUS : POINT_RADIUS - 1.5}
                      color={growth.strong}
                    />
                  </>
                );
              }}
            </Plot>
            {selectedPoint && (
              <View
                style={[
                  styles.selection,
                  {
                    left: getAxisPercent(xAxis, selectedPoint.x),
                    bottom: getAxisPercent(yAxis, selectedPoint.y),
                    backgroundColor: growth.strong,
                    borderColor: surface,
                  },
                ]}
              />
            )}
          </Scrubber>
        </Row>
        <VerticalLabels
          axis={{ ...yAxis, ticks: edgeBand ? buildBandTicks(edgeBand, yAxis, height) : [] }}
          width={BAND_LABEL_WIDTH}
        />
      </Row>
      <Row gap={4}>
        <Column flex={1}>
          <HorizontalLabels axis={xAxis} ticks={xAxis.ticks} />
        </Column>
        <Gutter width={BAND_LABEL_WIDTH} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: 8 },
  selection: {
    position: 'absolute',
    width: SELECTION_SIZE,
    height: SELECTION_SIZE,
    margin: -SELECTION_SIZE / 2,
    borderWidth: 2.5,
    borderRadius: RADIUS.pill,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackedBar, type RoundedCorners } from 'victory-native';

import { buildValueAxis, getColumnCount, type Axis } from './axis';
import { ChartText, getAxisPercent } from './axis-labels';
import { Plot, type PlotAxes, type PlotGeometry } from './plot';

const BAR_WIDTH_RATIO = 0.68;
const MAX_CORNER_RADIUS = 7;
const PARTIAL_BAR_OPACITY = 0.35;
const MARKER_WIDTH = 20;
const INTERVAL_COUNT = 3;

export interface BarSeries {
  color: string;
  /** One value for each column. */
  values: number[];
}

function getStackTotal(stack: BarSeries[], index: number): number {
  return stack.reduce((sum, { values }) => sum + (values[index] ?? 0), 0);
}

/** Returns an axis from 0 that includes the tallest bar of `stacks`. */
export function buildBarAxis(stacks: BarSeries[][], formatTick: (value: number) => string): Axis {
  const totals = stacks.flatMap(
    (stack) => stack[0]?.values.map((_, index) => getStackTotal(stack, index)) ?? [],
  );
  return buildValueAxis([0, ...totals], INTERVAL_COUNT, formatTick);
}

function buildCorners(topRadius: number, bottomRadius: number): RoundedCorners {
  return {
    topLeft: topRadius,
    topRight: topRadius,
    bottomLeft: bottomRadius,
    bottomRight: bottomRadius,
  };
}

interface BarStackProps {
  geometry: PlotGeometry;
  stack: BarSeries[];
  columnCount: number;
  /** The bar's distance from the center of its column and its width, both in columns. */
  offset: number;
  widthRatio: number;
}

function BarStack({
  geometry: { chartBounds, projectPoints },
  stack,
  columnCount,
  offset,
  widthRatio,
}: BarStackProps): ReactNode {
  const lastIndex = columnCount - 1;
  const barWidth = (widthRatio * (chartBounds.right - chartBounds.left)) / columnCount;
  const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 3);
  return (
    <StackedBar
      points={stack.map(({ values }) =>
        projectPoints(values.map((y, index) => ({ x: index + offset, y }))),
      )}
      colors={stack.map(({ color }) => color)}
      chartBounds={chartBounds}
      barWidth={barWidth}
      barOptions={({ isTop, isBottom, datumIndex }) => ({
        roundedCorners: buildCorners(isTop ? radius : 0, isBottom ? radius : 0),
        opacity: datumIndex === lastIndex ? PARTIAL_BAR_OPACITY : 1,
      })}
    />
  );
}

interface BarPlotProps extends PlotAxes {
  /** The series of one stack add up. Several stacks stand side by side in each column. */
  stacks: BarSeries[][];
  /** A character above each column's bars, or null. */
  markers: (string | null)[];
}

/** Bars for a `ColumnChart`. The last column is still in progress, so it is pale. */
export function BarPlot({ stacks, markers, xAxis, yAxis }: BarPlotProps): ReactNode {
  const widthRatio = BAR_WIDTH_RATIO / stacks.length;
  return (
    <>
      <Plot xAxis={xAxis} yAxis={yAxis}>
        {(geometry) =>
          stacks.map((stack, stackIndex) => (
            <BarStack
              key={stackIndex}
              geometry={geometry}
              stack={stack}
              columnCount={getColumnCount(xAxis)}
              offset={(stackIndex - (stacks.length - 1) / 2) * widthRatio}
              widthRatio={widthRatio}
            />
          ))
        }
      </Plot>
      {markers.map((marker, index) => {
        const topValue = Math.max(0, ...stacks.map((stack) => getStackTotal(stack, index)));
        const position = {
          left: getAxisPercent(xAxis, index),
          bottom: getAxisPercent(yAxis, topValue),
        };
        return (
          marker !== null && (
            <View key={index} aria-hidden style={[styles.marker, position]}>
              <ChartText>{marker}</ChartText>
            </View>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    alignItems: 'center',
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, type ChartBounds, type PointsArray } from 'victory-native';

import { getAxisFraction, type Axis } from './axis';
import { useColors } from '../theme/theme';

/** The canvas extends this far beyond the plot, so that a mark on its edge is not cut. */
const CANVAS_MARGIN = 10;

export interface PlotPoint {
  x: number;
  y: number;
}

export interface PlotAxes {
  xAxis: Axis;
  yAxis: Axis;
}

export interface PlotGeometry {
  chartBounds: ChartBounds;
  getCanvasX: (x: number) => number;
  getCanvasY: (y: number) => number;
  /** Converts points to the form that victory-native's marks take. */
  projectPoints: (points: readonly PlotPoint[]) => PointsArray;
}

/** victory-native declares its scales with the types of d3-scale, which it does not install. */
interface ChartScales {
  chartBounds: ChartBounds;
  xScale: (x: number) => number;
  yScale: (y: number) => number;
}

/**
 * One Skia canvas with grid lines, which fills its parent. victory-native widens a vertical domain
 * to its own round numbers, so it is given fractions of `yAxis`, which keeps marks level with labels.
 */
export function Plot({
  xAxis,
  yAxis,
  children,
}: PlotAxes & { children: (geometry: PlotGeometry) => ReactNode }): ReactNode {
  const { border } = useColors();
  const tickValues = yAxis.ticks.map(({ value }) => getAxisFraction(yAxis, value));
  const corners = [
    { x: xAxis.start, y: 0 },
    { x: xAxis.end, y: 1 },
  ];
  return (
    <View style={styles.canvas}>
      <CartesianChart
        data={corners}
        xKey="x"
        yKeys={['y']}
        domain={{ y: [0, 1] }}
        padding={CANVAS_MARGIN}
        yAxis={[{ tickValues, tickCount: tickValues.length, lineColor: border, lineWidth: 1 }]}
        renderOutside={({ chartBounds, xScale, yScale }: ChartScales) =>
          children({
            chartBounds,
            getCanvasX: xScale,
            getCanvasY: (y) => yScale(getAxisFraction(yAxis, y)),
            projectPoints: (points) =>
              points.map(({ x, y }) => {
                const yValue = getAxisFraction(yAxis, y);
                return { xValue: x, yValue, x: xScale(x), y: yScale(yValue) };
              }),
          })
        }
      >
        {() => null}
      </CartesianChart>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches belong to `Scrubber`, not to the gesture overlay of victory-native.
  canvas: { position: 'absolute', inset: -CANVAS_MARGIN, pointerEvents: 'none' },
});

import { Path, Skia, type SkPath } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { Plot, type PlotAxes, type PlotGeometry } from './plot';

const SPAN_WIDTH_RATIO = 0.84;
const MIN_SPAN_HEIGHT = 4;
const CORNER_RADIUS = 3;

export interface SpanSeries {
  color: string;
  /** `start` is above `end` on the vertical axis. They are equal for an instant. */
  spans: { columnIndex: number; start: number; end: number }[];
}

/** One path for a whole series keeps a month of spans to a few Skia nodes. */
function buildSpanPath(
  { spans }: SpanSeries,
  { chartBounds, getCanvasX, getCanvasY }: PlotGeometry,
): SkPath {
  const builder = Skia.PathBuilder.Make();
  const width = (getCanvasX(1) - getCanvasX(0)) * SPAN_WIDTH_RATIO;
  const radius = Math.min(CORNER_RADIUS, width / 4);
  for (const { columnIndex, start, end } of spans) {
    const height = Math.max(MIN_SPAN_HEIGHT, getCanvasY(end) - getCanvasY(start));
    const top = Math.min(getCanvasY(start), chartBounds.bottom - height);
    const rect = Skia.XYWHRect(getCanvasX(columnIndex) - width / 2, top, width, height);
    builder.addRRect(Skia.RRectXY(rect, radius, radius));
  }
  return builder.build();
}

/** Floating bars for a `ColumnChart`. A later series is drawn over an earlier one. */
export function SpanPlot({ series, xAxis, yAxis }: PlotAxes & { series: SpanSeries[] }): ReactNode {
  return (
    <Plot xAxis={xAxis} yAxis={{ ...yAxis, ticks: [] }}>
      {(geometry) =>
        series.map((item) => (
          <Path key={item.color} path={buildSpanPath(item, geometry)} color={item.color} />
        ))
      }
    </Plot>
  );
}

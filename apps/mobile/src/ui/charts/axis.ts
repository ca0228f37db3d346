export interface AxisTick {
  value: number;
  label: string;
}

/** `start` is at the left or the bottom of the plot. It can be greater than `end`. */
export interface Axis {
  start: number;
  end: number;
  ticks: AxisTick[];
}

const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns 0 for `axis.start` and 1 for `axis.end`. */
export function getAxisFraction({ start, end }: Axis, value: number): number {
  return (value - start) / (end - start);
}

/** Returns the smallest of 1, 2, 5, 10, 20, 50, … that is at least `minStep`. */
function selectTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  return magnitude * (STEP_MULTIPLIERS.find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Returns an axis with whole, round ticks that includes all `values`, in about `intervalCount` steps. */
export function buildValueAxis(
  values: readonly number[],
  intervalCount: number,
  formatTick: (value: number) => string,
): Axis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const step = selectTickStep((maxValue - minValue) / intervalCount);
  const start = Math.floor(minValue / step) * step;
  const end = Math.max(Math.ceil(maxValue / step) * step, start + step);
  const tickValues = Array.from(
    { length: (end - start) / step + 1 },
    (_, index) => start + index * step,
  );
  return { start, end, ticks: tickValues.map((value) => ({ value, label: formatTick(value) })) };
}

/** Returns an axis on which the center of each of `columnCount` equal columns is its index. */
export function buildColumnAxis(columnCount: number, ticks: AxisTick[]): Axis {
  return { start: -0.5, end: columnCount - 0.5, ticks };
}

export function getColumnCount({ start, end }: Axis): number {
  return end - start;
}

/** Of equally near `values`, the last one wins. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.lastIndexOf(Math.min(...distances));
}

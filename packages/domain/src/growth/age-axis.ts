import { DAYS_PER_MONTH, DAYS_PER_WEEK } from './z-score';

/** The horizontal axis of a growth chart, in days since birth. It starts at 0. */
export interface AgeAxis {
  maxAgeDays: number;
  /** At most five, so that the labels fit a 320 pt screen. */
  ticks: { ageDays: number; label: string }[];
}

const DAYS_PER_UNIT = { wk: DAYS_PER_WEEK, mo: DAYS_PER_MONTH, yr: 12 * DAYS_PER_MONTH };

/** `maxAge` and `tickInterval` are in `unit`. */
interface AxisScale {
  unit: keyof typeof DAYS_PER_UNIT;
  maxAge: number;
  tickInterval: number;
}

const INFANT_SCALES: readonly AxisScale[] = [
  { unit: 'wk', maxAge: 4, tickInterval: 1 },
  { unit: 'wk', maxAge: 13, tickInterval: 4 },
  { unit: 'mo', maxAge: 6, tickInterval: 2 },
  { unit: 'mo', maxAge: 12, tickInterval: 3 },
  { unit: 'mo', maxAge: 24, tickInterval: 6 },
];

function convertToDays(age: number, unit: AxisScale['unit']): number {
  return Math.round(age * DAYS_PER_UNIT[unit]);
}

function selectScale(ageDays: number): AxisScale {
  const scale = INFANT_SCALES.find(({ maxAge, unit }) => ageDays <= convertToDays(maxAge, unit));
  const yearCount = Math.ceil(ageDays / DAYS_PER_UNIT.yr);
  return scale ?? { unit: 'yr', maxAge: yearCount, tickInterval: Math.ceil(yearCount / 4) };
}

/** Returns the shortest axis that includes `latestAgeDays`. */
export function buildAgeAxis(latestAgeDays: number): AgeAxis {
  const { unit, maxAge, tickInterval } = selectScale(latestAgeDays);
  const tickCount = Math.floor(maxAge / tickInterval) + 1;
  return {
    maxAgeDays: convertToDays(maxAge, unit),
    ticks: Array.from({ length: tickCount }, (_, index) => {
      const age = index * tickInterval;
      return { ageDays: convertToDays(age, unit), label: age === 0 ? 'Birth' : `${age} ${unit}` };
    }),
  };
}

import { formatOrdinal } from '../format';
import { clampToLimits, type Limits } from '../units';

/** Beyond these z-scores, the percentile is within 0.0001 of 0 or 100. */
const Z_SCORE_LIMITS: Limits = { min: -5, max: 5 };
/** Enough terms for the series to converge at `Z_SCORE_LIMITS`. */
const SERIES_TERM_COUNT = 60;

/**
 * Returns the standard normal distribution function as a percentage, by the series
 * Φ(z) = 1/2 + φ(z) · (z + z³/3 + z⁵/(3·5) + …).
 */
export function calculatePercentile(zScore: number): number {
  const clampedZScore = clampToLimits(zScore, Z_SCORE_LIMITS);
  const density = Math.exp(-(clampedZScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  let term = clampedZScore;
  let sum = term;
  for (let index = 1; index < SERIES_TERM_COUNT; index += 1) {
    term *= clampedZScore ** 2 / (2 * index + 1);
    sum += term;
  }
  return 100 * (0.5 + density * sum);
}

/** "54th". The extremes are "Below 1st" and "Above 99th", never "0th" or "100th". */
export function formatPercentile(percentile: number): string {
  if (percentile < 1) {
    return 'Below 1st';
  }
  return percentile > 99 ? 'Above 99th' : formatOrdinal(Math.round(percentile));
}

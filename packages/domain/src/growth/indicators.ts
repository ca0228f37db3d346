import type { Formatter } from '../format';

export const GROWTH_INDICATORS = ['weight', 'length', 'head_circumference'] as const;
export type GrowthIndicator = (typeof GROWTH_INDICATORS)[number];

export const GROWTH_INDICATOR_LABELS: Record<GrowthIndicator, string> = {
  weight: 'Weight',
  length: 'Height',
  head_circumference: 'Head',
};

/** `metricValue` is in kilograms for weight, otherwise in centimeters. */
export function formatGrowthValue(
  indicator: GrowthIndicator,
  metricValue: number,
  formatter: Formatter,
): string {
  return indicator === 'weight'
    ? formatter.formatWeight(metricValue)
    : formatter.formatLength(metricValue);
}

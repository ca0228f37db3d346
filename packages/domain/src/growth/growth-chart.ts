import type { Payload, Sex } from '../records';
import { countDaysBetween } from '../time';
import { convertFromMetric, DISPLAY_UNITS, type LengthUnit, type WeightUnit } from '../units';
import { buildAgeAxis, type AgeAxis } from './age-axis';
import { assessGrowthMeasurement, type GrowthAssessment } from './assessment';
import { getAgeCorrectionDays } from './corrected-age';
import type { GrowthIndicator } from './indicators';
import { listGrowthMeasurements, type GrowthEntry, type GrowthMeasurement } from './measurements';
import type { LmsParameters } from './who-lms-table';
import { calculateValueAtZScore, getLmsParameters, MAX_STANDARD_AGE_DAYS } from './z-score';

export const WHO_CREDIT =
  'Percentiles come from the WHO Child Growth Standards, © World Health Organization. This app is not endorsed by WHO.';

const Z_SCORE_AT_85TH_PERCENTILE = 1.036433;
const Z_SCORE_AT_97TH_PERCENTILE = 1.880794;
const MAX_BAND_SEGMENT_COUNT = 52;
const SEX_PLURALS: Record<Sex, string> = { female: 'girls', male: 'boys' };

type ChartUnit = WeightUnit | LengthUnit;

export interface GrowthChartPoint extends GrowthMeasurement {
  ageDays: number;
  /** `value` in the chart's `unit`. */
  chartValue: number;
  assessment: GrowthAssessment;
}

/** The 3rd to 97th percentiles at one age, in the chart's `unit`. */
export type GrowthBandPoint = Record<'ageDays' | 'p3' | 'p15' | 'p50' | 'p85' | 'p97', number>;

/** Every `ageDays` counts from birth. With corrected age, the bands start at the due date. */
export interface GrowthChart {
  unit: ChartUnit;
  ageAxis: AgeAxis;
  /** In date order. */
  points: GrowthChartPoint[];
  /** Covers the part of `ageAxis` that the WHO standard covers. Empty without a sex. */
  bands: GrowthBandPoint[];
  /** "Shaded: WHO growth standard for girls". Null if `bands` is empty. */
  bandCaption: string | null;
}

function getChartUnit({ units }: Payload<'baby'>, indicator: GrowthIndicator): ChartUnit {
  return indicator === 'weight' ? DISPLAY_UNITS[units].weight : DISPLAY_UNITS[units].length;
}

function buildBandPoint(
  ageDays: number,
  parameters: LmsParameters,
  unit: ChartUnit,
): GrowthBandPoint {
  function getChartValue(zScore: number): number {
    return convertFromMetric(calculateValueAtZScore(parameters, zScore), unit);
  }

  return {
    ageDays,
    p3: getChartValue(-Z_SCORE_AT_97TH_PERCENTILE),
    p15: getChartValue(-Z_SCORE_AT_85TH_PERCENTILE),
    p50: getChartValue(0),
    p85: getChartValue(Z_SCORE_AT_85TH_PERCENTILE),
    p97: getChartValue(Z_SCORE_AT_97TH_PERCENTILE),
  };
}

function buildBands(
  baby: Payload<'baby'>,
  indicator: GrowthIndicator,
  maxAgeDays: number,
): GrowthBandPoint[] {
  const { sex } = baby;
  const correctionDays = getAgeCorrectionDays(baby);
  const maxCorrectedAgeDays = Math.min(maxAgeDays - correctionDays, MAX_STANDARD_AGE_DAYS);
  if (sex === null || maxCorrectedAgeDays <= 0) {
    return [];
  }
  const unit = getChartUnit(baby, indicator);
  const segmentCount = Math.min(maxCorrectedAgeDays, MAX_BAND_SEGMENT_COUNT);
  const correctedAges = Array.from({ length: segmentCount + 1 }, (_, index) =>
    Math.round((index / segmentCount) * maxCorrectedAgeDays),
  );
  return correctedAges.flatMap((ageDays) => {
    const parameters = getLmsParameters({ sex, ageDays, indicator });
    return parameters === null ? [] : [buildBandPoint(ageDays + correctionDays, parameters, unit)];
  });
}

function describeBands(baby: Payload<'baby'>): string | null {
  if (baby.sex === null) {
    return null;
  }
  const caption = `Shaded: WHO growth standard for ${SEX_PLURALS[baby.sex]}`;
  return getAgeCorrectionDays(baby) > 0 ? `${caption}, by corrected age` : caption;
}

export function buildGrowthChart(
  baby: Payload<'baby'>,
  indicator: GrowthIndicator,
  entries: readonly GrowthEntry[],
): GrowthChart {
  const unit = getChartUnit(baby, indicator);
  const points = listGrowthMeasurements(baby, indicator, entries).map((measurement) => ({
    ...measurement,
    ageDays: countDaysBetween(baby.birthDate, measurement.date),
    chartValue: convertFromMetric(measurement.value, unit),
    assessment: assessGrowthMeasurement(baby, measurement),
  }));
  const ageAxis = buildAgeAxis(points.at(-1)?.ageDays ?? 0);
  const bands = buildBands(baby, indicator, ageAxis.maxAgeDays);
  const bandCaption = bands.length === 0 ? null : describeBands(baby);
  return { unit, ageAxis, points, bands, bandCaption };
}

import { joinDetails, type Formatter } from '../format';
import {
  assessGrowthMeasurement,
  calculateChangePercent,
  describeBirthWeightChange,
  describeGrowthAssessment,
  formatGrowthValue,
  type GrowthAssessmentLabels,
  type GrowthIndicator,
} from '../growth';
import type { Payload } from '../records';

export interface SummaryMeasurement {
  valueText: string;
  percentile: GrowthAssessmentLabels | null;
}

export interface GrowthRow {
  dateText: string;
  weight: SummaryMeasurement | null;
  changeFromBirth: GrowthAssessmentLabels | null;
  height: SummaryMeasurement | null;
  head: SummaryMeasurement | null;
}

export function buildGrowthRow(
  { date, weightKg, heightCm, headCm }: Payload<'growth'>,
  baby: Payload<'baby'>,
  formatter: Formatter,
): GrowthRow {
  function buildMeasurement(
    indicator: GrowthIndicator,
    value: number | null,
  ): SummaryMeasurement | null {
    if (value === null) {
      return null;
    }
    const assessment = assessGrowthMeasurement(baby, { indicator, date, value });
    return {
      valueText: formatGrowthValue(indicator, value, formatter),
      percentile:
        assessment.kind === 'percentile' ? describeGrowthAssessment(assessment, formatter) : null,
    };
  }

  const changeFromBirth =
    weightKg === null || baby.birthWeightKg === null
      ? null
      : describeBirthWeightChange(calculateChangePercent(weightKg, baby.birthWeightKg), formatter);
  return {
    dateText: formatter.formatDate(date),
    weight: buildMeasurement('weight', weightKg),
    changeFromBirth,
    height: buildMeasurement('length', heightCm),
    head: buildMeasurement('head_circumference', headCm),
  };
}

/** "4.62 kg · 54th percentile". */
export function describeMeasurement({ valueText, percentile }: SummaryMeasurement): string {
  return joinDetails([valueText, percentile?.label]);
}

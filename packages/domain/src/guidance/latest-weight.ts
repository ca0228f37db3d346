import type { Formatter } from '../format';
import { describeGrowthAssessment, listGrowthMeasurements, type GrowthEntry } from '../growth';
import type { Payload } from '../records';

interface LatestWeightLabels {
  /** "4.4% below birth weight", or the value that is missing for that comparison. */
  changeLabel: string;
  /** "3.25 kg on Jan 7" or "3.4 kg at birth". Null without any weight. */
  weightLabel: string | null;
}

export function describeLatestWeight(
  baby: Payload<'baby'>,
  entries: readonly GrowthEntry[],
  formatter: Formatter,
): LatestWeightLabels {
  const { birthWeightKg } = baby;
  const weights = listGrowthMeasurements(baby, 'weight', entries);
  const latest = weights.at(-1);
  if (latest === undefined) {
    return { changeLabel: 'Weight not recorded', weightLabel: null };
  }
  const weightText = formatter.formatWeight(latest.value);
  if (birthWeightKg !== null && weights.length === 1) {
    return {
      changeLabel: 'Weight not recorded since birth',
      weightLabel: `${weightText} at birth`,
    };
  }
  const change =
    birthWeightKg === null
      ? null
      : describeGrowthAssessment(
          { kind: 'birth_weight_change', changePercent: (latest.value / birthWeightKg - 1) * 100 },
          formatter,
        );
  return {
    changeLabel: change?.label ?? 'Birth weight not recorded',
    weightLabel: `${weightText} on ${formatter.formatMonthDay(latest.date)}`,
  };
}

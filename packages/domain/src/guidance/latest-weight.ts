import type { Formatter } from '../format';
import {
  calculateChangePercent,
  describeBirthWeightChange,
  listGrowthMeasurements,
  type GrowthEntry,
} from '../growth';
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
  const weightLabel = `${weightText} on ${formatter.formatMonthDay(latest.date)}`;
  if (birthWeightKg === null) {
    return { changeLabel: 'Birth weight not recorded', weightLabel };
  }
  if (weights.length === 1) {
    return {
      changeLabel: 'Weight not recorded since birth',
      weightLabel: `${weightText} at birth`,
    };
  }
  const changePercent = calculateChangePercent(latest.value, birthWeightKg);
  return { changeLabel: describeBirthWeightChange(changePercent, formatter).label, weightLabel };
}

import type { Payload } from '../records';
import { countDaysBetween, type LocalDate } from '../time';
import { GROWTH_INDICATORS, type GrowthIndicator } from './indicators';

export interface GrowthMeasurement {
  indicator: GrowthIndicator;
  date: LocalDate;
  /** Kilograms for weight, otherwise centimeters. */
  value: number;
}

export interface GrowthEntry {
  payload: Payload<'growth'>;
  occurredAt: number;
  /** Absent in an entry that is not stored. */
  createdAt?: number;
}

const PAYLOAD_FIELDS = {
  weight: 'weightKg',
  length: 'heightCm',
  head_circumference: 'headCm',
} as const;

/** Returns the first of weight, length and head circumference that `payload` has. */
export function findPrimaryMeasurement(payload: Payload<'growth'>): GrowthMeasurement | null {
  for (const indicator of GROWTH_INDICATORS) {
    const value = payload[PAYLOAD_FIELDS[indicator]];
    if (value !== null) {
      return { indicator, date: payload.date, value };
    }
  }
  return null;
}

/** Entries of one date can share `occurredAt` (local noon), so `createdAt` breaks the tie. */
export function compareGrowthEntries(first: GrowthEntry, second: GrowthEntry): number {
  return (
    countDaysBetween(second.payload.date, first.payload.date) ||
    first.occurredAt - second.occurredAt ||
    (first.createdAt ?? 0) - (second.createdAt ?? 0)
  );
}

/**
 * Returns the values of `indicator` in date order. Weights start with `baby.birthWeightKg`.
 * An entry dated before `baby.birthDate`, which an edit of that date can cause, is omitted.
 */
export function listGrowthMeasurements(
  baby: Payload<'baby'>,
  indicator: GrowthIndicator,
  entries: readonly GrowthEntry[],
): GrowthMeasurement[] {
  const { birthDate, birthWeightKg } = baby;
  const measurements = entries
    .filter(({ payload }) => payload.date >= birthDate)
    .sort(compareGrowthEntries)
    .flatMap(({ payload }) => {
      const value = payload[PAYLOAD_FIELDS[indicator]];
      return value === null ? [] : [{ indicator, date: payload.date, value }];
    });
  if (indicator !== 'weight' || birthWeightKg === null) {
    return measurements;
  }
  return [
    { indicator, date: birthDate, value: birthWeightKg },
    ...measurements.filter(({ date, value }) => date !== birthDate || value !== birthWeightKg),
  ];
}

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const ML_PER_OZ = 29.5735;
const KG_PER_LB = 0.453592;
const CM_PER_IN = 2.54;
export const OZ_PER_LB = 16;

export type VolumeUnit = 'ml' | 'oz';
export type LengthUnit = 'cm' | 'in';
export type WeightUnit = 'kg' | 'lb';
export type TemperatureUnit = '°C' | '°F';
/** A duration is entered in minutes and stored in seconds. */
export type Unit = VolumeUnit | LengthUnit | WeightUnit | TemperatureUnit | 'min';

interface UnitDefinition {
  /** metric value = (value - zeroOffset) * metricFactor */
  metricFactor: number;
  zeroOffset: number;
  displayDecimals: number;
  storedDecimals: number;
}

export const UNIT_DEFINITIONS: Record<Unit, UnitDefinition> = {
  ml: { metricFactor: 1, zeroOffset: 0, displayDecimals: 0, storedDecimals: 2 },
  oz: { metricFactor: ML_PER_OZ, zeroOffset: 0, displayDecimals: 1, storedDecimals: 2 },
  cm: { metricFactor: 1, zeroOffset: 0, displayDecimals: 1, storedDecimals: 2 },
  in: { metricFactor: CM_PER_IN, zeroOffset: 0, displayDecimals: 2, storedDecimals: 2 },
  kg: { metricFactor: 1, zeroOffset: 0, displayDecimals: 3, storedDecimals: 3 },
  lb: { metricFactor: KG_PER_LB, zeroOffset: 0, displayDecimals: 2, storedDecimals: 3 },
  min: { metricFactor: 60, zeroOffset: 0, displayDecimals: 0, storedDecimals: 0 },
  '°C': { metricFactor: 1, zeroOffset: 0, displayDecimals: 1, storedDecimals: 2 },
  '°F': { metricFactor: 5 / 9, zeroOffset: 32, displayDecimals: 1, storedDecimals: 2 },
};

interface DisplayUnits {
  volume: VolumeUnit;
  length: LengthUnit;
  weight: WeightUnit;
  temperature: TemperatureUnit;
}

export type Dimension = keyof DisplayUnits;

export const DISPLAY_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: { volume: 'ml', length: 'cm', weight: 'kg', temperature: '°C' },
  imperial: { volume: 'oz', length: 'in', weight: 'lb', temperature: '°F' },
};

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Converts `value` in `unit` to the stored metric value, rounded to the stored precision. */
export function convertToMetric(value: number, unit: Unit): number {
  const { metricFactor, zeroOffset, storedDecimals } = UNIT_DEFINITIONS[unit];
  return roundToDecimals((value - zeroOffset) * metricFactor, storedDecimals);
}

/** Converts a stored metric value to `unit`, without rounding. */
export function convertFromMetric(metricValue: number, unit: Unit): number {
  const { metricFactor, zeroOffset } = UNIT_DEFINITIONS[unit];
  return metricValue / metricFactor + zeroOffset;
}

/**
 * Returns the number shown for `metricValue` in `unit`. A value that is exactly a number of
 * quarter units, such as 2.25 oz or 1.5 ml, is shown as it was entered instead of being rounded.
 */
export function getDisplayValue(metricValue: number, unit: Unit): number {
  const value = convertFromMetric(metricValue, unit);
  const nearestQuarter = Math.round(value * 4) / 4;
  return convertToMetric(nearestQuarter, unit) === metricValue
    ? nearestQuarter
    : roundToDecimals(value, UNIT_DEFINITIONS[unit].displayDecimals);
}

/** Ounces are rounded to one decimal before the split, so the result is never 16 oz. */
export function splitPoundsAndOunces(weightKg: number): { pounds: number; ounces: number } {
  const totalOunces = roundToDecimals((weightKg / KG_PER_LB) * OZ_PER_LB, 1);
  return {
    pounds: Math.floor(totalOunces / OZ_PER_LB),
    ounces: roundToDecimals(totalOunces % OZ_PER_LB, 1),
  };
}

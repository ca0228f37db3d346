import { convertToMetric, OZ_PER_LB, parseDecimal, type Dimension, type Unit } from '../units';
import { getCell, type CsvRow } from './csv-table';
import { createCellError, quoteCell, RowError } from './import-errors';

interface UnitSpelling {
  pattern: RegExp;
  unit: Unit;
  /** How many of `unit` one of the spelled unit is. */
  factor: number;
}

// Huckleberry's "lbs.oz" and "ft.in" are decimal pounds and decimal feet.
const UNIT_SPELLINGS: Record<Dimension, UnitSpelling[]> = {
  volume: [
    { pattern: /^ml\.?$/i, unit: 'ml', factor: 1 },
    { pattern: /^(?:fl\.? ?)?oz\.?$/i, unit: 'oz', factor: 1 },
  ],
  weight: [
    { pattern: /^kg$/i, unit: 'kg', factor: 1 },
    { pattern: /^lbs?(?:\.|\.oz)?$/i, unit: 'lb', factor: 1 },
  ],
  length: [
    { pattern: /^cm$/i, unit: 'cm', factor: 1 },
    { pattern: /^in(?:\.|ch|ches)?$/i, unit: 'in', factor: 1 },
    { pattern: /^ft\.in$/i, unit: 'in', factor: 12 },
  ],
  temperature: [
    { pattern: /^°?c$/i, unit: '°C', factor: 1 },
    { pattern: /^°?f$/i, unit: '°F', factor: 1 },
  ],
};

const QUANTITY_PATTERN = /^([\d.,]+)\s*(\D*)$/;
const POUNDS_AND_OUNCES_PATTERN = /^(\d+)\s*lbs?\.?\s*(\d+(?:[.,]\d+)?)\s*oz\.?$/i;
const MINUTES_SUFFIX_PATTERN = /\s*min(?:ute)?s?\.?$/i;

// No app records thousandths of a minute or a second, so "1,331" and "1.331" are both 1331.
const GROUPED_DURATION_PATTERN = /^[1-9]\d{0,2}(?:[,.\s]\d{3})+$/;
// "118.294" is a plausible amount that was converted from ounces, but "1.200" is not.
const GROUPED_ML_PATTERN = /^[1-9](?:\d{0,2},|\.)\d{3}$/;

function parseGroupedDecimal(text: string, groupedPattern: RegExp): number | null {
  return parseDecimal(groupedPattern.test(text) ? text.replace(/\D/g, '') : text);
}

function parsePoundsAndOunces(text: string): number | null {
  const [, pounds, ouncesText = ''] = POUNDS_AND_OUNCES_PATTERN.exec(text) ?? [];
  const ounces = parseDecimal(ouncesText);
  return ounces === null ? null : convertToMetric(Number(pounds) + ounces / OZ_PER_LB, 'lb');
}

/** The unit is in the cell ("4oz"), in the column "<name> Unit", or in the header ("Amount (ml)"). */
function findUnitText(row: CsvRow, columnName: string, cellUnit = ''): string {
  return (
    cellUnit || getCell(row, `${columnName} unit`) || (row.columns.get(columnName)?.unit ?? '')
  );
}

/** Returns the metric value of a cell, or null if the cell is empty. */
export function readQuantity(row: CsvRow, columnName: string, dimension: Dimension): number | null {
  const text = getCell(row, columnName);
  if (text === '') {
    return null;
  }
  const match = QUANTITY_PATTERN.exec(text);
  if (match === null) {
    const weightKg = dimension === 'weight' ? parsePoundsAndOunces(text) : null;
    if (weightKg === null) {
      throw createCellError(text, `a ${dimension}`);
    }
    return weightKg;
  }
  const unitText = findUnitText(row, columnName, match[2]);
  const spelling = UNIT_SPELLINGS[dimension].find(({ pattern }) => pattern.test(unitText));
  if (spelling === undefined) {
    throw new RowError(
      'unreadable',
      `The unit of the ${dimension} ${quoteCell(text)} is missing or unknown.`,
    );
  }
  const numberText = match[1] ?? '';
  const value =
    spelling.unit === 'ml'
      ? parseGroupedDecimal(numberText, GROUPED_ML_PATTERN)
      : parseDecimal(numberText);
  if (value === null) {
    throw createCellError(text, `a ${dimension}`);
  }
  return convertToMetric(value * spelling.factor, spelling.unit);
}

/** Returns the whole seconds of a cell that counts `unit`, or null if the cell is empty. */
export function readDuration(
  row: CsvRow,
  columnName: string,
  unit: 'minutes' | 'seconds',
): number | null {
  const text = getCell(row, columnName);
  if (text === '') {
    return null;
  }
  const numberText = unit === 'minutes' ? text.replace(MINUTES_SUFFIX_PATTERN, '') : text;
  const value = parseGroupedDecimal(numberText, GROUPED_DURATION_PATTERN);
  if (value === null) {
    throw createCellError(text, `a number of ${unit}`);
  }
  return Math.round(unit === 'minutes' ? value * 60 : value);
}

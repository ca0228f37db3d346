import { joinDetails } from '../format';
import type { Summary } from './summary';
import { hasRecordedCell, NOT_RECORDED, type SummaryCell, type SummaryRow } from './summary-days';
import { describeMeasurement, type GrowthRow } from './summary-growth';
import type { SummaryList } from './summary-lists';

/** Android limits the size of the text that one app passes to another in an intent. */
const MAX_DAY_COUNT = 31;

/** Joins the lines that are present. */
function joinLines(lines: readonly (string | false | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function renderCell({ group, values, hasMissingVolume }: SummaryCell): string {
  const figures = values?.map(
    (value, index) => `${group.columns[index]?.label.toLowerCase()} ${value}`,
  );
  const suffix = hasMissingVolume ? ' or more (a volume is missing)' : '';
  return `${group.label}: ${figures?.join(', ') ?? NOT_RECORDED}${suffix}`;
}

function renderRow(row: SummaryRow): string {
  return hasRecordedCell(row)
    ? joinLines([row.label, ...row.cells.map(renderCell)])
    : `${row.label}: ${NOT_RECORDED}`;
}

function renderGrowthRow({ dateText, weight, changeFromBirth, height, head }: GrowthRow): string {
  return joinLines([
    weight &&
      `Weight on ${dateText}: ${joinDetails([describeMeasurement(weight), changeFromBirth?.label])}`,
    height && `Height on ${dateText}: ${describeMeasurement(height)}`,
    head && `Head on ${dateText}: ${describeMeasurement(head)}`,
  ]);
}

function renderGrowth({ birthWeightText, rows }: NonNullable<Summary['growth']>): string {
  return joinLines([
    rows.length === 0 ? `Growth: ${NOT_RECORDED} on these dates` : 'Growth',
    ...rows.map(renderGrowthRow),
    birthWeightText && `Birth weight: ${birthWeightText}`,
  ]);
}

function renderList({ title, items, omittedCount }: SummaryList): string {
  return joinLines([
    title,
    ...items.map(({ label, detail }) => `${label} (${detail})`),
    omittedCount > 0 && `and ${omittedCount} earlier`,
  ]);
}

/** Plain text in short lines, which needs no monospaced font. */
export function renderSummaryText(summary: Summary): string {
  const { babyName, ageText, birthText, dateRangeText, averageRow, growth } = summary;
  const paragraphs = [
    joinLines([joinDetails([babyName, ageText, birthText]), dateRangeText]),
    growth && renderGrowth(growth),
    hasRecordedCell(averageRow) && renderRow(averageRow),
    ...summary.lists.map(renderList),
    ...summary.dayRows.slice(0, MAX_DAY_COUNT).map(renderRow),
    summary.dayRows.length > MAX_DAY_COUNT && 'Earlier days are in the PDF.',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

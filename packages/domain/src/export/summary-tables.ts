import { escapeHtml } from '../text';
import type { ColumnGroup } from './summary-columns';
import { NOT_RECORDED, type SummaryCell, type SummaryRow } from './summary-days';
import type { GrowthRow, SummaryMeasurement } from './summary-growth';
import type { SummaryList } from './summary-lists';

const GROWTH_HEADERS = ['Date', 'Weight', 'Change from birth', 'Height', 'Head'];

export function renderEach<Item>(items: readonly Item[], render: (item: Item) => string): string {
  return items.map(render).join('');
}

function renderNotRecorded(columnCount: number): string {
  return `<td class="muted" colspan="${columnCount}">${NOT_RECORDED}</td>`;
}

function renderRow(label: string, cellsHtml: string, className = ''): string {
  return `<tr class="${className}"><th scope="row">${escapeHtml(label)}</th>${cellsHtml}</tr>`;
}

function renderDayCell({ group, values, hasMissingVolume }: SummaryCell): string {
  return values === null
    ? renderNotRecorded(group.columns.length)
    : renderEach(values, (value) => `<td>${escapeHtml(value)}${hasMissingVolume ? '*' : ''}</td>`);
}

function renderDayHeader(groups: ColumnGroup[]): string {
  const groupHeaders = renderEach(
    groups,
    ({ activity, label, columns }) =>
      `<th scope="colgroup" class="${activity}" colspan="${columns.length}">${label}</th>`,
  );
  const columnHeaders = renderEach(groups, ({ activity, columns }) =>
    renderEach(columns, ({ label }) => `<th scope="col" class="${activity}">${label}</th>`),
  );
  return `<thead><tr><th scope="col" rowspan="2">Day</th>${groupHeaders}</tr><tr>${columnHeaders}</tr></thead>`;
}

export function renderDayTable(rows: SummaryRow[], averageRow: SummaryRow): string {
  const header = renderDayHeader(averageRow.cells.map(({ group }) => group));
  const body = renderEach(rows, (row) =>
    renderRow(row.label, renderEach(row.cells, renderDayCell), row === averageRow ? 'average' : ''),
  );
  return `<table class="days">${header}<tbody>${body}</tbody></table>`;
}

function renderMeasurement(measurement: SummaryMeasurement | null): string {
  if (measurement === null) {
    return renderNotRecorded(1);
  }
  const { valueText, percentile } = measurement;
  return `<td><b>${escapeHtml(valueText)}</b> <small>${escapeHtml(percentile?.label ?? '')}</small></td>`;
}

function renderGrowthRow({ dateText, weight, changeFromBirth, height, head }: GrowthRow): string {
  const change =
    changeFromBirth === null
      ? renderNotRecorded(1)
      : `<td>${escapeHtml(changeFromBirth.shortLabel)}</td>`;
  return renderRow(
    dateText,
    renderMeasurement(weight) + change + renderMeasurement(height) + renderMeasurement(head),
  );
}

export function renderGrowthTable(rows: GrowthRow[]): string {
  const headers = renderEach(GROWTH_HEADERS, (label) => `<th scope="col">${label}</th>`);
  return `<table class="growth"><thead><tr>${headers}</tr></thead><tbody>${renderEach(rows, renderGrowthRow)}</tbody></table>`;
}

export function renderList({ title, items, omittedCount }: SummaryList): string {
  const rows = renderEach(items, ({ label, detail }) =>
    renderRow(label, `<td>${escapeHtml(detail)}</td>`),
  );
  const caption =
    omittedCount > 0 ? `<p class="caption">And ${omittedCount} earlier, in the CSV file.</p>` : '';
  return `<section><h2>${escapeHtml(title)}</h2><table class="list">${rows}</table>${caption}</section>`;
}

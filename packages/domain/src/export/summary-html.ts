import { joinDetails } from '../format';
import { APP_NAME, escapeHtml } from '../text';
import type { Summary } from './summary';
import { hasRecordedCell, NOT_RECORDED, type SummaryChart } from './summary-days';
import { SUMMARY_STYLES } from './summary-styles';
import { renderDayTable, renderEach, renderGrowthTable, renderList } from './summary-tables';
import { splitIntoChunks } from '../utilities';

const MIN_CHART_DAY_COUNT = 7;
/** As a fraction of the distance between bars. */
const BAR_WIDTH = 0.7;
const FIRST_PAGE_GROWTH_ROW_COUNT = 5;
const FIRST_PAGE_DAY_COUNT = 14;
/** Each page gets its own table, because not every printer repeats the header of a split one. */
const DAYS_PER_PAGE = 35;

function renderHeader({ babyName, ageText, birthText, dateRangeText }: Summary): string {
  return `<header>
    <div><h1>${escapeHtml(babyName)}</h1><p>${escapeHtml(joinDetails([ageText, birthText]))}</p></div>
    <div><b>${escapeHtml(dateRangeText)}</b><p class="muted">Logged in ${APP_NAME}</p></div>
  </header>`;
}

function renderHighlights({ highlights }: Summary): string {
  const cards = renderEach(
    highlights,
    ({ activity, value, label }) =>
      `<div class="highlight ${activity}"><b>${escapeHtml(value)}</b>${escapeHtml(label)}</div>`,
  );
  return cards && `<div class="columns">${cards}</div>`;
}

function renderChart({ activity, title, caption, fractions }: SummaryChart): string {
  const path = fractions
    .map((fraction, index) =>
      fraction === null ? '' : `M${index} 1v-${fraction.toFixed(3)}h${BAR_WIDTH}V1z`,
    )
    .join('');
  return `<figure class="${activity}">
    <figcaption>${title} <small>· oldest first · ${escapeHtml(caption)}</small></figcaption>
    <svg viewBox="0 0 ${fractions.length - 1 + BAR_WIDTH} 1" preserveAspectRatio="none"><path d="${path}"/></svg>
  </figure>`;
}

function renderCharts({ charts, dayRows }: Summary): string {
  return dayRows.length < MIN_CHART_DAY_COUNT
    ? ''
    : `<div class="columns charts">${renderEach(charts.slice(0, 2), renderChart)}</div>`;
}

function renderLatestGrowth({ growth }: Summary): string {
  if (growth === null) {
    return '';
  }
  const birthWeight = `Birth weight: <b>${escapeHtml(growth.birthWeightText ?? NOT_RECORDED)}</b>.`;
  if (growth.rows.length === 0) {
    return `<h2>Growth</h2><p>${birthWeight} No measurement was recorded on these dates.</p>`;
  }
  return `<h2>Growth</h2>${renderGrowthTable(growth.rows.slice(0, FIRST_PAGE_GROWTH_ROW_COUNT))}
    <p class="remark">${birthWeight} <small>Percentiles, where shown, follow the WHO Child Growth Standards.</small></p>`;
}

function renderLatestDays({ averageRow, dayRows }: Summary): string {
  if (dayRows.length === 0) {
    return '';
  }
  const averageRows = [averageRow].filter(hasRecordedCell);
  const remarks = [
    averageRows.length > 0 && 'Averages leave out today and days that were not recorded.',
    averageRow.cells.some(({ group }) => group.activity === 'pump') &&
      'Pumped milk is the parent’s output, not intake.',
    dayRows.some(({ cells }) => cells.some((cell) => cell.hasMissingVolume)) &&
      '* A session has no volume, so the day is not averaged.',
  ];
  const rows = [...averageRows, ...dayRows.slice(0, FIRST_PAGE_DAY_COUNT)];
  return `<h2>Day by day</h2>${renderDayTable(rows, averageRow)}
    <p class="caption">${remarks.filter(Boolean).join(' ')}</p>`;
}

/** The heading repeats `babyName`, so that the printed pages of twins can be told apart. */
function renderLaterSection(title: string, babyName: string, tableHtml: string): string {
  return `<section><h2>${title} <small>· ${escapeHtml(babyName)}</small></h2>${tableHtml}</section>`;
}

function renderEarlierGrowth({ babyName, growth }: Summary): string {
  const rows = growth?.rows.slice(FIRST_PAGE_GROWTH_ROW_COUNT) ?? [];
  return rows.length === 0
    ? ''
    : renderLaterSection('Earlier growth', babyName, renderGrowthTable(rows));
}

function renderEarlierDays({ babyName, averageRow, dayRows }: Summary): string {
  return renderEach(splitIntoChunks(dayRows.slice(FIRST_PAGE_DAY_COUNT), DAYS_PER_PAGE), (rows) =>
    renderLaterSection('Earlier days', babyName, renderDayTable(rows, averageRow)),
  );
}

/** Returns a self-contained page for printing to PDF. It has no script and loads no resource. */
export function renderSummaryHtml(summary: Summary): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(`${summary.babyName}, ${summary.dateRangeText}`)}</title>
  <style>${SUMMARY_STYLES}</style>
</head>
<body>
  ${renderHeader(summary)}
  ${renderHighlights(summary)}
  ${renderCharts(summary)}
  ${renderLatestGrowth(summary)}
  ${renderLatestDays(summary)}
  ${renderEach(summary.lists, renderList)}
  ${renderEarlierGrowth(summary)}
  ${renderEarlierDays(summary)}
</body>
</html>`;
}

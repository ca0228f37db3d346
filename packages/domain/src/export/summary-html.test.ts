import {
  buildBaby,
  buildBottle,
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildMedicine,
  buildNote,
  buildPumpSession,
  buildSolids,
} from '@baby-tracker/test/support/build-entries';
import { SUMMARY_OPTIONS } from '@baby-tracker/test/support/summary-options';
import { expect, test } from 'vitest';

import type { EntryContent } from '../records';
import { getTrailingDateRange, listDates } from '../time';
import { buildSummary, type SummaryOptions } from './summary';
import { renderSummaryHtml } from './summary-html';

function renderHtml(entries: EntryContent[], overrides: Partial<SummaryOptions> = {}): string {
  return renderSummaryHtml(buildSummary(entries, { ...SUMMARY_OPTIONS, ...overrides }));
}

function getBodyText(html: string): string {
  return html.slice(html.indexOf('<body>')).replace(/<[^>]+>/g, ' ');
}

test('markup in a name, a medicine, a food or a note stays text', () => {
  const text = '<img src=x>';
  const entries = [
    buildMedicine({ name: text, dose: text }),
    buildSolids({ food: text }),
    buildNote({ note: text }),
  ];

  const html = renderHtml(entries, { baby: buildBaby({ name: text }).payload });

  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&#60;img src=x&#62;</h1>');
});

test('a summary of bottles mentions no other type', () => {
  const entries = [buildBottle(), buildFeed(), buildPumpSession(), buildDiaper(), buildGrowth()];

  const text = getBodyText(renderHtml(entries, { types: ['bottle'] }));

  expect(text).toContain('90 ml');
  expect(text).not.toMatch(/nursing|pump|diaper|weight|growth/i);
});

test('each day without entries is "not recorded"', () => {
  const html = renderHtml([buildBottle()], { types: ['bottle'] });

  expect(html.match(/>not recorded</g)).toHaveLength(2);
});

test('a year has one row for each day', () => {
  const html = renderHtml([buildBottle()], {
    baby: buildBaby({ birthDate: '2025-12-01' }).payload,
    dateRange: getTrailingDateRange('2027-01-08', 365),
  });

  expect(html.match(/<th scope="row">/g)).toHaveLength(365);
});

test('measurements that do not fit the first page follow later', () => {
  const dateRange = getTrailingDateRange('2027-01-08', 8);
  const entries = listDates(dateRange).map((date) => buildGrowth({ date, headCm: 37 }));

  expect(renderHtml(entries, { dateRange }).match(/37 cm/g)).toHaveLength(8);
});

test('the header gives the due date of a baby born preterm', () => {
  const html = renderHtml([buildBottle()], { baby: buildBaby({ dueDate: '2026-12-26' }).payload });

  expect(html).toContain('born Nov 25, 2026 · due Dec 26, 2026');
});

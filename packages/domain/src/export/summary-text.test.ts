import {
  buildBaby,
  buildBottle,
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildMedicine,
  buildPumpSession,
  buildSleep,
  buildTemperature,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { SUMMARY_OPTIONS } from '@baby-tracker/test/support/summary-options';
import { expect, test } from 'vitest';

import type { EntryContent } from '../records';
import { DAY_MS, MINUTE_MS } from '../time';
import { buildSummary, type SummaryOptions } from './summary';
import { renderSummaryText } from './summary-text';

const YESTERDAY = TEST_NOW - DAY_MS;

function renderText(entries: EntryContent[], overrides: Partial<SummaryOptions> = {}): string {
  return renderSummaryText(buildSummary(entries, { ...SUMMARY_OPTIONS, ...overrides }));
}

test('the text begins with the name, age and dates', () => {
  expect(renderText([buildFeed()])).toMatch(
    /^Mia · 6 weeks, 2 days · born Nov 25, 2026\nJan 6 to Jan 8, 2027\n/,
  );
});

test('a day lists feeds, nursing minutes and bottle volume by content', () => {
  const entries = [buildFeed(), buildBottle(), buildBottle({ amountMl: 60, content: 'formula' })];

  expect(renderText(entries)).toContain(
    'Feeding: feeds 3, breastfeeds 1, nursing 20 min, bottles 2, bottled breast milk 90 ml, formula 60 ml',
  );
});

test('pumped milk is not added to intake', () => {
  expect(renderText([buildBottle(), buildPumpSession()])).toContain(
    'Feeding: bottles 1, bottled breast milk 90 ml\nPumping: pumped 120 ml',
  );
});

test('a day without entries is "not recorded"', () => {
  expect(renderText([buildFeed()])).toContain('Thu, Jan 7, 2027: not recorded');
});

test('feeding is "not recorded" on a day with only diapers', () => {
  expect(renderText([buildFeed(), buildDiaper({ occurredAt: YESTERDAY })])).toContain(
    'Thu, Jan 7, 2027\nFeeding: not recorded\nDiapers: wet 1, dirty 0',
  );
});

test('a missing pump volume makes the total a lower bound', () => {
  const entries = [buildPumpSession(), buildPumpSession({ totalMl: null, volumeMissing: true })];

  expect(renderText(entries)).toContain('pumped 120 ml or more (a volume is missing)');
});

test('the average leaves out today and unrecorded days', () => {
  const entries = [buildSleep(), buildSleep({ occurredAt: YESTERDAY, durationSeconds: 7200 })];

  expect(renderText(entries)).toContain('Daily average\nSleep: total 2h\n');
});

test('entries of unselected types change nothing', () => {
  const otherEntries = [buildFeed(), buildDiaper(), buildGrowth(), buildMedicine()];

  expect(renderText([buildBottle(), ...otherEntries], { types: ['bottle'] })).toBe(
    renderText([buildBottle()], { types: ['bottle'] }),
  );
});

test('entries of unselected dates change nothing', () => {
  const otherEntries = [
    buildBottle({ occurredAt: '2027-01-05T23:59:59-05:00' }),
    buildBottle({ occurredAt: '2027-01-09T00:00:00-05:00' }),
    buildGrowth({ date: '2027-01-05' }),
  ];

  expect(renderText([buildFeed(), ...otherEntries])).toBe(renderText([buildFeed()]));
});

test('the birth weight appears when growth is selected', () => {
  expect(renderText([buildFeed()], { types: ['feed', 'growth'] })).toContain(
    'Birth weight: 3.3 kg',
  );
});

test('the birth weight is omitted when growth is not selected', () => {
  expect(renderText([buildFeed()], { types: ['feed'] })).not.toContain('3.3 kg');
});

test('a weight has its percentile and its change from birth', () => {
  // WHO's median for a girl of 44 days is 4.64 kg.
  expect(renderText([buildGrowth({ weightKg: 4.64 })])).toContain(
    'Weight on Jan 8, 2027: 4.64 kg · 50th percentile · 40.6% above birth weight',
  );
});

test('days before the birth are not listed', () => {
  const baby = buildBaby({ birthDate: '2027-01-07' }).payload;

  expect(renderText([buildFeed()], { baby })).not.toContain('Wed, Jan 6');
});

test('equal doses of a medicine share a line', () => {
  expect(renderText([buildMedicine(), buildMedicine({ occurredAt: YESTERDAY })])).toContain(
    'Vitamin D · 1 drop (2 times, last on Jan 8, 2027',
  );
});

test('the highest temperature is named even when its reading is omitted', () => {
  const laterReadings = Array.from({ length: 10 }, (_, index) =>
    buildTemperature({ occurredAt: TEST_NOW - index * MINUTE_MS }),
  );

  expect(
    renderText([buildTemperature({ celsius: 39.1, occurredAt: YESTERDAY }), ...laterReadings]),
  ).toMatch(/Temperature · highest 39.1 °C\n(37 °C .*\n){10}and 1 earlier/);
});

test('the text ends after the latest 31 days', () => {
  const dateRange = { firstDate: '2026-11-25', lastDate: '2027-01-08' };

  expect(renderText([buildFeed()], { dateRange })).toMatch(
    /Dec 9, 2026: not recorded\n\nEarlier days are in the PDF.$/,
  );
});

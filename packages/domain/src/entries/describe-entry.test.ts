import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildGrowth,
  buildMedicine,
  buildNote,
  buildPumpSession,
  buildSleep,
  buildSolids,
  buildTemperature,
  TEST_NOW,
  TEST_REGION,
} from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { createFormatter } from '../format';
import { MINUTE_MS } from '../time';
import { describeEntry } from './describe-entry';

const formatter = createFormatter({ ...TEST_REGION, uses24HourClock: true }, 'metric');
const endedAt = TEST_NOW + 15 * MINUTE_MS;

test.each([
  [
    'Breastfeed · 5 min',
    'Left 2 min, then right 3 min',
    buildFeed({ leftSeconds: 120, rightSeconds: 180, lastSide: 'right' }),
  ],
  ['Bottle · 90 ml', 'Formula', buildBottle({ amountMl: 90, content: 'formula' })],
  [
    'Pump · 130 ml',
    'Left 60 ml · right 70 ml · 15 min',
    buildPumpSession({ leftMl: 60, rightMl: 70, totalMl: 130, endedAt }),
  ],
  ['Pump · 0 ml', 'Right 0 ml', buildPumpSession({ rightMl: 0, totalMl: 0 })],
  [
    'Pump · 15 min',
    'Volume missing',
    buildPumpSession({ totalMl: null, volumeMissing: true, endedAt }),
  ],
  ['Pump', 'Running now', buildPumpSession({ source: 'device', totalMl: null, endedAt: null })],
  ['Wet diaper', '', buildDiaper({ kind: 'wet' })],
  ['Wet and dirty', 'Mustard yellow', buildDiaper({ kind: 'both', color: 'yellow' })],
  ['Dirty diaper', 'olive', buildDiaper({ kind: 'dirty', color: 'olive' })],
  [
    'Growth · 4.62 kg',
    'Height 55.4 cm · head 37.4 cm',
    buildGrowth({ weightKg: 4.62, heightCm: 55.4, headCm: 37.4 }),
  ],
  ['Growth', 'Head 37.4 cm', buildGrowth({ weightKg: null, headCm: 37.4 })],
  [
    'Sleep · 1h 30m',
    'Woke at 03:30',
    buildSleep({ occurredAt: '2026-03-08T01:00-05:00', durationSeconds: 5400 }),
  ],
  ['Medicine · Vitamin D', '1 drop', buildMedicine({ name: 'Vitamin D', dose: '1 drop' })],
  ['Temperature · 37.2 °C', '', buildTemperature({ celsius: 37.2 })],
  ['Solids', 'Banana', buildSolids({ food: 'Banana' })],
  ['Note', '', buildNote()],
])('describeEntry returns the title "%s" with the detail "%s"', (title, detail, entry) => {
  expect(describeEntry(entry, formatter)).toEqual({ title, detail });
});

import { buildPumpSession, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../time';
import { editQuantityText } from '../units';
import {
  buildPumpPayload,
  createPumpFormSchema,
  createPumpFormValues,
  getPumpFormTotalMl,
  type PumpFormValues,
} from './pump-form';

const METRIC = { units: 'metric', decimalSeparator: '.' } as const;
const START_TIME = TEST_NOW - HOUR_MS;

function buildDeviceSession(durationMs: number | null) {
  const endedAt = durationMs === null ? null : START_TIME + durationMs;
  return buildPumpSession({ occurredAt: START_TIME, endedAt, source: 'device', totalMl: 100 });
}

function createSchema(rules = {}) {
  return createPumpFormSchema({
    storedDurationText: null,
    startTime: null,
    getNow: () => TEST_NOW,
    ...rules,
  });
}

function fillForm({
  minutes = '20',
  left = '',
  right = '',
  total = '',
  mode = 'sides',
}): PumpFormValues {
  const values = createPumpFormValues(null, [], METRIC);
  return {
    ...values,
    durationSeconds: editQuantityText(values.durationSeconds, minutes),
    volumeMode: mode as PumpFormValues['volumeMode'],
    leftMl: editQuantityText(values.leftMl, left),
    rightMl: editQuantityText(values.rightMl, right),
    totalMl: editQuantityText(values.totalMl, total),
  };
}

function getFieldErrors(values: PumpFormValues, rules = {}) {
  const { issues } = v.safeParse(createSchema(rules), values);
  return issues && v.flatten(issues).nested;
}

function parseUneditedForm(session) {
  const values = createPumpFormValues(session, [], { ...METRIC, units: 'imperial' });
  return v.parse(createSchema({ storedDurationText: values.durationSeconds.text }), values);
}

test.each([
  ['both sides add up', { left: '65,1', right: '55.2' }, { totalMl: 120.3 }],
  ['one side alone is the total', { right: '55' }, { leftMl: null, rightMl: 55, totalMl: 55 }],
  ['0 is a volume', { left: '0' }, { totalMl: 0, volumeMissing: false }],
  ['blank is a missing volume', {}, { totalMl: null, volumeMissing: true }],
  ['a total alone can be 1000 ml', { mode: 'total', total: '1000' }, { totalMl: 1000 }],
  ['a hidden side is ignored', { mode: 'total', total: '90', left: '600' }, { leftMl: null }],
  ['a hidden total is ignored', { total: '90' }, { totalMl: null }],
  ['the duration sets the end', { minutes: '10' }, { endedAt: START_TIME + 10 * MINUTE_MS }],
])('%s', (_, fields, expectedPayload) => {
  const output = v.parse(createSchema(), fillForm(fields));

  expect(buildPumpPayload(output, START_TIME, null)).toMatchObject(expectedPayload);
});

test('600 ml on one side is an error on that field alone', () => {
  const errors = getFieldErrors(fillForm({ left: '600', right: '55' }));

  expect(errors).toEqual({ leftMl: ['Enter an amount up to 500 ml'] });
});

test('a total over 1000 ml is an error on that field', () => {
  const errors = getFieldErrors(fillForm({ mode: 'total', total: '1001' }));

  expect(errors).toEqual({ totalMl: ['Enter an amount up to 1000 ml'] });
});

test.each(['', '0', '181', 'ten'])('the duration "%s" is an error on that field', (minutes) => {
  expect(getFieldErrors(fillForm({ minutes }))).toEqual({
    durationSeconds: ['Enter 1 to 180 minutes'],
  });
});

test('an end in the future is an error on the duration', () => {
  const errors = getFieldErrors(fillForm({ minutes: '20' }), { startTime: TEST_NOW });

  expect(errors).toEqual({ durationSeconds: [expect.stringContaining('end in the future')] });
});

test.each([
  [{ left: '65', right: '55', minutes: '' }, 120],
  [{ left: '600', right: '55' }, null],
])('getPumpFormTotalMl of %j is %s', (fields, expectedTotalMl) => {
  expect(getPumpFormTotalMl(fillForm(fields))).toBe(expectedTotalMl);
});

describe('a stored session', () => {
  test.each([1_093_400, 20_000, 4 * HOUR_MS, null])(
    'of %s ms is unchanged by an unedited form that shows it rounded',
    (durationMs) => {
      const session = buildDeviceSession(durationMs);

      const payload = buildPumpPayload(parseUneditedForm(session), START_TIME, session);

      expect(payload).toEqual(session.payload);
    },
  );

  test('keeps the end that the pump wrote while the form was open', () => {
    const output = parseUneditedForm(buildDeviceSession(null));

    const payload = buildPumpPayload(output, START_TIME, buildDeviceSession(5 * MINUTE_MS));

    expect(payload.endedAt).toBe(START_TIME + 5 * MINUTE_MS);
  });
});

describe('a new session', () => {
  const recentSessions = [buildDeviceSession(20_000), buildDeviceSession(1_093_000)];
  const values = createPumpFormValues(null, recentSessions, METRIC);

  test('opens with the latest valid duration in whole minutes', () => {
    expect(values.durationSeconds).toMatchObject({ text: '18', storedValue: 18 * 60 });
  });

  test('opens in the latest volume mode, with a blank volume', () => {
    expect(values).toMatchObject({ volumeMode: 'total', totalMl: { text: '' } });
  });
});

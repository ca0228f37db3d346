import { buildPumpSession, TEST_NOW } from '@baby-tracker/test/support/build-entries';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../time';
import { editQuantityText } from '../units';
import {
  buildPumpSessionUpdate,
  createPumpFormSchema,
  createPumpFormValues,
  editPumpDurationText,
  getPumpFormTotalMl,
  type PumpFormValues,
} from './pump-form';

const schema = createPumpFormSchema(() => TEST_NOW);
const START_TIME = TEST_NOW - HOUR_MS;
const DEVICE_SESSION = {
  ownerId: 'owner',
  id: 'session',
  ...buildPumpSession({
    occurredAt: START_TIME,
    endedAt: START_TIME + 1_093_000,
    source: 'device',
    totalMl: 100,
  }),
};

function fillForm({
  minutes = '20',
  left = '',
  right = '',
  total = '',
  mode = 'sides',
}): PumpFormValues {
  const values = createPumpFormValues(null, 'ml', '.');
  return {
    ...values,
    duration: editPumpDurationText(values.duration, minutes),
    volumeMode: mode as PumpFormValues['volumeMode'],
    leftMl: editQuantityText(values.leftMl, left),
    rightMl: editQuantityText(values.rightMl, right),
    totalMl: editQuantityText(values.totalMl, total),
  };
}

function getFieldErrors(values: PumpFormValues) {
  const { issues } = v.safeParse(schema, values);
  return issues && v.flatten(issues).nested;
}

test.each([
  ['both sides add up', { left: '65,1', right: '55.2' }, { totalMl: 120.3 }],
  ['one side alone is the total', { right: '55' }, { leftMl: null, rightMl: 55, totalMl: 55 }],
  ['0 is a volume', { left: '0' }, { totalMl: 0, volumeMissing: false }],
  ['blank is a missing volume', {}, { totalMl: null, volumeMissing: true }],
  ['a total alone can be 1000 ml', { mode: 'total', total: '1000' }, { totalMl: 1000 }],
  ['a hidden side is ignored', { mode: 'total', total: '90', left: '600' }, { leftMl: null }],
  ['a hidden total is ignored', { total: '90' }, { totalMl: null }],
])('%s', (_, fields, expectedPayload) => {
  expect(v.parse(schema, fillForm(fields)).payload).toMatchObject(expectedPayload);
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
  expect(getFieldErrors(fillForm({ minutes }))).toEqual({ duration: ['Enter 1 to 180 minutes'] });
});

test('an end in the future is an error on the duration', () => {
  const errors = getFieldErrors({ ...fillForm({ minutes: '20' }), occurredAt: TEST_NOW });

  expect(errors).toEqual({ duration: [expect.stringContaining('end in the future')] });
});

test('a session without a chosen start ends now', () => {
  const { occurredAt, payload } = v.parse(schema, fillForm({ minutes: '20' }));

  expect([occurredAt, payload.endedAt]).toEqual([TEST_NOW - 20 * MINUTE_MS, TEST_NOW]);
});

test('unedited fields keep their stored values although they show rounded', () => {
  const { payload } = v.parse(schema, createPumpFormValues(DEVICE_SESSION, 'oz', '.'));

  expect(payload).toMatchObject({ totalMl: 100, endedAt: DEVICE_SESSION.payload.endedAt });
});

test('a stored session without an end needs no duration', () => {
  const values = createPumpFormValues(buildPumpSession({ endedAt: null }), 'ml', '.');

  expect(v.parse(schema, values).payload.endedAt).toBeNull();
});

test.each([
  [{ left: '65', right: '55', minutes: '' }, 120],
  [{ left: '600', right: '55' }, null],
])('getPumpFormTotalMl of %j is %s', (fields, expectedTotalMl) => {
  expect(getPumpFormTotalMl(fillForm(fields))).toBe(expectedTotalMl);
});

test('buildPumpSessionUpdate writes neither the source nor unedited times', () => {
  const formOutput = v.parse(schema, createPumpFormValues(DEVICE_SESSION, 'ml', '.'));

  expect(buildPumpSessionUpdate(DEVICE_SESSION, formOutput)).toHaveProperty('fields', {
    payload: { leftMl: null, rightMl: null, totalMl: 100, volumeMissing: false, note: '' },
  });
});

test('buildPumpSessionUpdate writes an edited duration', () => {
  const formOutput = v.parse(schema, { ...fillForm({ minutes: '10' }), occurredAt: START_TIME });

  const change = buildPumpSessionUpdate(DEVICE_SESSION, formOutput);

  expect(change).toHaveProperty('fields.payload.endedAt', START_TIME + 10 * MINUTE_MS);
});

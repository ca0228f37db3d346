import * as v from 'valibot';
import { expect, test } from 'vitest';

import { createSleepFormSchema } from './sleep-form';
import { HOUR_MS } from '../time';

const schema = createSleepFormSchema(() => 30 * HOUR_MS);

test('a sleep of exactly 24 hours is stored as its length', () => {
  expect(v.parse(schema, { startTime: HOUR_MS, endTime: 25 * HOUR_MS, note: '' })).toEqual({
    durationSeconds: 86_400,
    note: '',
  });
});

test.each([
  ['startTime', 'Choose when the sleep started', null, HOUR_MS],
  ['endTime', 'Choose when the sleep ended', HOUR_MS, null],
  ['endTime', 'Choose a time after falling asleep', HOUR_MS, HOUR_MS],
  ['endTime', 'Choose a time within 24 hours of falling asleep', 0, 25 * HOUR_MS],
  ['endTime', 'Choose a time that is not in the future', 29 * HOUR_MS, 31 * HOUR_MS],
])('%s is refused with "%s"', (fieldName, message, startTime, endTime) => {
  const { issues } = v.safeParse(schema, { startTime, endTime, note: '' });

  expect(v.flatten(issues).nested).toEqual({ [fieldName]: [message] });
});

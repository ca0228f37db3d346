import * as v from 'valibot';
import { expect, test } from 'vitest';

import { createBabyFormSchema } from './baby-form';
import { addDays } from '../time';
import { createWeightInput } from '../units';

const TODAY = '2027-01-08';

function parseForm(overrides) {
  return v.safeParse(createBabyFormSchema(TODAY), {
    name: 'Mia',
    birthDate: TODAY,
    units: 'metric',
    sex: null,
    dueDate: null,
    birthWeightKg: createWeightInput(null, 'kg', '.'),
    ...overrides,
  });
}

test('a missing birth date is the only error, even beside a due date', () => {
  expect(parseForm({ birthDate: null, dueDate: TODAY }).issues).toMatchObject([
    { message: 'Choose the birth date' },
  ]);
});

test.each([
  [140, true],
  [141, false],
  [-28, true],
  [-29, false],
])('a due date %i days after the birth is accepted: %s', (dayCount, expected) => {
  expect(parseForm({ dueDate: addDays(TODAY, dayCount) }).success).toBe(expected);
});

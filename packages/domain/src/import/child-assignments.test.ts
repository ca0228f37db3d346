import { buildBaby } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { buildImportTarget, listNewBabies, suggestAssignment } from './child-assignments';

const TODAY = '2027-01-08';
const MIA = { ...buildBaby({ units: 'imperial' }), ownerId: 'parent', id: 'mia' };
const LEO = { ...buildBaby({ name: 'Leo' }), ownerId: 'parent', id: 'leo' };

function suggestForChild(child, babies = [LEO, MIA]) {
  return suggestAssignment(
    { birthDate: null, sex: null, entryCount: 1, ...child },
    { accountId: 'parent', babies, activeBaby: MIA, createId: () => 'new' },
  );
}

test.each([
  ['LEO', 'leo'],
  ['Ava', 'new'],
])('the child named %s is suggested as the baby "%s"', (name, expectedId) => {
  expect(suggestForChild({ name }).babyKey.id).toBe(expectedId);
});

test('an unnamed child is suggested as the only baby', () => {
  expect(suggestForChild({ name: null }, [MIA]).babyKey.id).toBe('mia');
});

test('an unnamed child gets no suggestion among several babies', () => {
  expect(suggestForChild({ name: null }).babyKey).toBeUndefined();
});

test('a new baby takes the file’s profile and the active baby’s units', () => {
  const profile = { name: 'Ava', birthDate: '2026-10-01', sex: 'female' };

  expect(listNewBabies([suggestForChild(profile)], TODAY)).toEqual([
    {
      key: { ownerId: 'parent', id: 'new' },
      payload: { ...profile, units: 'imperial', dueDate: null, birthWeightKg: null },
    },
  ]);
});

test('a new baby without a birth date is invalid', () => {
  expect(listNewBabies([suggestForChild({ name: 'Ava' })], TODAY)).toBeNull();
});

test('a child that is left out has no baby in the target', () => {
  const assignments = [
    suggestForChild({ name: 'Leo' }),
    { ...suggestForChild({ name: 'Ava' }), babyKey: null },
  ];

  expect([...buildImportTarget(assignments, 'parent').babiesByChildName.keys()]).toEqual(['Leo']);
});

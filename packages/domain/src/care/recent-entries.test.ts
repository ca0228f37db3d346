import { expect, test } from 'vitest';

import { selectLatestByLabel } from './recent-entries';

function getName({ name }) {
  return name;
}

test('labels that differ only in case yield their newest entry', () => {
  const entries = [{ name: 'vitamin d' }, { name: 'Iron' }, { name: 'Vitamin D' }];

  expect(selectLatestByLabel(entries, getName)).toEqual([{ name: 'vitamin d' }, { name: 'Iron' }]);
});

test('an entry with an empty label is excluded', () => {
  expect(selectLatestByLabel([{ name: '' }], getName)).toEqual([]);
});

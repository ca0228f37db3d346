import { buildDiaper } from '@baby-tracker/test/support/build-entries';
import { expect, test } from 'vitest';

import { countDiapers } from './diaper-counts';

test('2 wet, 1 dirty and 3 of kind "both" are 6 diapers, 5 wet and 4 dirty', () => {
  const kinds = ['wet', 'wet', 'dirty', 'both', 'both', 'both'] as const;

  const counts = countDiapers(kinds.map((kind) => buildDiaper({ kind })));

  expect(counts).toEqual({ diaperCount: 6, wetCount: 5, dirtyCount: 4 });
});

test('an empty list has counts of 0', () => {
  expect(countDiapers([])).toEqual({ diaperCount: 0, wetCount: 0, dirtyCount: 0 });
});

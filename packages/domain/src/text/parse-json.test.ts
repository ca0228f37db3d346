import * as v from 'valibot';
import { expect, test } from 'vitest';

import { parseJsonAs } from './parse-json';

const schema = v.object({ count: v.number() });

test('parseJsonAs returns a value that matches the schema', () => {
  expect(parseJsonAs(schema, '{"count":3}')).toEqual({ count: 3 });
});

test.each([
  ['malformed JSON', '{"count":'],
  ['a schema mismatch', '{"count":"3"}'],
  ['an input that is not a string', { count: 3 }],
])('parseJsonAs returns null for %s', (_description, text) => {
  expect(parseJsonAs(schema, text)).toBeNull();
});

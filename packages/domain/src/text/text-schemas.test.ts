import * as v from 'valibot';
import { expect, test } from 'vitest';

import { cleanText, emailSchema, nameSchema, noteSchema } from './text-schemas';

test('cleanText removes NUL and lone surrogates', () => {
  expect(cleanText('a\0b\uD83Cc\uDF7Cd')).toBe('abcd');
});

test('cleanText keeps a surrogate pair', () => {
  expect(cleanText('🍼')).toBe('🍼');
});

test('noteSchema trims outer spaces and keeps line breaks', () => {
  expect(v.parse(noteSchema, ' First\nSecond ')).toBe('First\nSecond');
});

test('nameSchema counts an emoji as one character', () => {
  expect(v.safeParse(nameSchema, '🍼'.repeat(40)).success).toBe(true);
});

test('nameSchema rejects 41 characters', () => {
  expect(() => v.parse(nameSchema, 'a'.repeat(41))).toThrow('Use 40 characters or fewer');
});

test('nameSchema rejects a name that is empty after cleaning', () => {
  expect(() => v.parse(nameSchema, ' \0 ')).toThrow('Enter a name');
});

test('emailSchema ignores case and outer spaces', () => {
  expect(v.parse(emailSchema, ' Parent+Baby@Example.com ')).toBe('parent+baby@example.com');
});

test.each(['', 'parent', 'parent@example', 'a parent@example.com'])(
  'emailSchema rejects "%s"',
  (text) => {
    expect(() => v.parse(emailSchema, text)).toThrow(
      'Enter an e-mail address like you@example.com',
    );
  },
);

import { expect, test } from 'vitest';

import { escapeHtml } from './escape-html';

test('escapeHtml escapes markup characters and quotes', () => {
  expect(escapeHtml(`<b>"&'`)).toBe('&#60;b&#62;&#34;&#38;&#39;');
});

test('escapeHtml leaves other text unchanged', () => {
  expect(escapeHtml('37 °C 🍼')).toBe('37 °C 🍼');
});

import { expect, test } from 'vitest';

import { parseConfig } from './config';

test('parseConfig names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL is required.*SMTP_URL is required.*MAIL_FROM is required.*SERVER_SECRET is required/,
  );
});

test('parseConfig refuses a short secret', () => {
  expect(() => parseConfig({ SERVER_SECRET: 'short' })).toThrow(
    'SERVER_SECRET must have at least 32 characters',
  );
});

test('parseConfig does not quote an invalid value', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:hunter2@host' })).not.toThrow('hunter2');
});

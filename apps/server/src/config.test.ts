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

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/test',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'sign-in@example.com',
  SERVER_SECRET: 's'.repeat(32),
};

test.each([
  [{ APP_STORE_KEY_ID: 'KEY' }, 'APP_STORE_PRIVATE_KEY is required with APP_STORE_KEY_ID'],
  [{ GOOGLE_PLAY_PRIVATE_KEY: 'text' }, 'GOOGLE_PLAY_PRIVATE_KEY must be a private key'],
  [{ TURN_URLS: 'turn:localhost' }, 'TURN_SECRET is required with TURN_URLS'],
  [{ TURN_URLS: 'localhost:3478' }, 'TURN_URLS must be comma-separated URLs'],
  [{ TURN_RELAY_ONLY: 'true' }, 'TURN_URLS is required with TURN_RELAY_ONLY'],
])('parseConfig refuses %o', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, ...variables })).toThrow(expectedMessage);
});

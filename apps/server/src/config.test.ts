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

test.each(['DATABASE_URL', 'SMTP_URL'])('parseConfig does not quote an invalid %s', (name) => {
  expect(() => parseConfig({ [name]: 'mysql://user:hunter2@host' })).not.toThrow('hunter2');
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
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be comma-separated IP addresses'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES must be comma-separated IP addresses'],
  [{ REQUESTS_PER_MINUTE: '0' }, 'REQUESTS_PER_MINUTE must be at least 1'],
  [{ TURN_RELAY_ONLY: 'true' }, 'TURN_URLS is required with TURN_RELAY_ONLY'],
])('parseConfig refuses %o', (variables, expectedMessage) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, ...variables })).toThrow(expectedMessage);
});

import { requestCodeEndpoint, verifyCodeEndpoint } from '@baby-tracker/domain';
import { startServerForFile } from '@baby-tracker/test/support/server-fixture';
import { expect, test } from 'vitest';

const logLines = [];
const server = await startServerForFile({
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => logLines.push(line) },
});
const email = 'private@example.com';

test('the log of a sign-in holds no address, code or token', async () => {
  logLines.length = 0;

  await server.sendRequest(null, requestCodeEndpoint, { email });
  const code = server.inbox.findSignInCode(email);
  const { body } = await server.sendRequest(null, verifyCodeEndpoint, { email, code });

  expect(logLines.join('')).toContain('/auth/verify-code');
  expect(logLines.join('')).not.toMatch(
    new RegExp(`${email}|127\\.0\\.0\\.1|"${code}"|${body.token}`),
  );
});

test('a failed query reveals its parameters to neither the log nor the client', async () => {
  await server.database.$client.query(
    "ALTER TABLE sign_in_codes ADD CHECK (email <> 'failing@example.com')",
  );

  const { body } = await server.sendRequest(null, requestCodeEndpoint, {
    email: 'failing@example.com',
  });

  expect(logLines.join('')).toContain('request failed');
  expect(logLines.join('') + body.message).not.toContain('failing@example.com');
});

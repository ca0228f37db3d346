import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as baseTest, expect, type BrowserContextOptions } from '@playwright/test';
import sirv from 'sirv';

import { PREVIEW_DIRECTORY } from './export-preview';
import { Phone } from './phone';
import { TEST_NOW } from '../../support/build-entries';
import {
  startTestServer,
  type TestAccount,
  type TestServer,
  type TestServerOptions,
} from '../../support/test-server';

interface PhoneOptions {
  /** The phone starts signed in to this account, with an empty database. */
  account?: TestAccount;
  /** The URL of another instance of the test's server. */
  serverUrl?: string;
  /** The initial state of fakes, by the name given to `createDevStore`. */
  devState?: Record<string, object>;
  contextOptions?: BrowserContextOptions;
}

interface Fixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  /** Opens the app in a new browser context, with its clock frozen at `TEST_NOW`. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

function buildLocalStorage(serverUrl: string, { account, devState }: PhoneOptions) {
  const states = {
    ...devState,
    settings: {
      serverPort: Number(new URL(serverUrl).port),
      showsPanel: false,
      ...devState?.settings,
    },
    phone: { frozenTime: TEST_NOW, ...devState?.phone },
  };
  return [
    ...Object.entries(states).map(([name, state]) => ({
      name: `dev.${name}`,
      value: JSON.stringify({ state, version: 0 }),
    })),
    {
      name: 'session',
      value: JSON.stringify(account ? { token: account.token, profile: account } : null),
    },
  ];
}

export const test = baseTest.extend<Fixtures, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const previewServer = createServer(
        sirv(PREVIEW_DIRECTORY, { single: true, dotfiles: true, maxAge: 3600 }),
      ).listen(0, '127.0.0.1');
      await once(previewServer, 'listening');
      await provide(`http://127.0.0.1:${previewServer.address().port}`);
      previewServer.close();
    },
    { scope: 'worker' },
  ],

  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions);
    server.clock.setNow(TEST_NOW);
    await provide(server);
    await server.stopServer();
  },

  openPhone: async ({ browser, previewUrl, server }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async (options = {}) => {
      const localStorage = buildLocalStorage(options.serverUrl ?? server.url, options);
      const context = await browser.newContext({
        ...options.contextOptions,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await page.goto(previewUrl);
      return new Phone(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

import type { LatLng } from '@orienteering/core';
import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { ORIGIN } from '@orienteering/core/testing';
import { launchServer, type ServerProcess } from '../../support/serverProcess.ts';
import { createAccount, type Account, type AccountOptions } from './accounts.ts';

interface PageOptions {
  path?: string;
  /** Leave it out to arrive signed out. */
  as?: Account;
  position?: LatLng;
  /** Overrides, such as a desktop `viewport`, `colorScheme` or `permissions`. */
  context?: BrowserContextOptions;
}

export interface Person extends Account {
  page: Page;
}

interface Fixtures {
  /** Console errors that a test expects. Any other fails it, as does any uncaught error. */
  allowedErrors: RegExp[];
  newAccount(options?: AccountOptions): Promise<Account>;
  /** Opens the app in a browser context of its own, as on a separate phone. */
  openApp(options?: PageOptions): Promise<Page>;
  /** A new account with the app open and signed in. */
  newPerson(options?: AccountOptions & Omit<PageOptions, 'as'>): Promise<Person>;
}

// Chromium logs these for each refusal and each request made offline, which the app handles.
const HANDLED_FAILURES = [
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/,
  /^WebSocket connection to .* failed/,
];

export function signedInStorage(origin: string, { user, token }: Account) {
  const localStorage = [
    { name: 'credentials', value: `${user.id} ${token}` },
    { name: 'device/session', value: JSON.stringify({ user, expired: false }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, use) => {
      const server = await launchServer({ demo: true });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  allowedErrors: ({}, use) => use([...HANDLED_FAILURES]),

  newAccount: ({ server }, use) => use((options) => createAccount(server.url, options)),

  async openApp({ browser, server, allowedErrors }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async ({ path = '/', as, position = ORIGIN, context: overrides } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
        geolocation: { latitude: position.lat, longitude: position.lon, accuracy: 5 },
        storageState: as && signedInStorage(server.url, as),
        ...overrides,
      });
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error().stack ?? 'Page error'));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors.filter((text) => !allowedErrors.some((known) => known.test(text)))).toEqual([]);
  },

  newPerson: ({ newAccount, openApp }, use) =>
    use(async (options) => {
      const account = await newAccount(options);
      return { ...account, page: await openApp({ ...options, as: account }) };
    }),
});

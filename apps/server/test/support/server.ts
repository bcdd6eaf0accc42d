import type { Api, User } from '@orienteering/core';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { onTestFinished } from 'vitest';
import { createHttpApi } from '../../../mobile/src/services/api/httpApi.ts';
import { createUser, openSession } from '../../src/account/users.ts';
import { buildApp, type AppObservers } from '../../src/app.ts';
import { hashPassword } from '../../src/auth/passwords.ts';
import type { Context } from '../../src/context.ts';
import { openDatabase } from '../../src/db/open.ts';
import { readSettings } from '../../src/settings.ts';
import { createStorage, type TestStorage } from './storage.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface TestUser extends User {
  token: string;
  /** For `app.inject`. */
  headers: { authorization: string };
  api: Api;
}

export interface TestServer extends Context {
  app: FastifyInstance;
  storage: TestStorage;
  /** It stands still until a test moves it. */
  clock: { now: number };
  /** The app's own HTTP client, wired straight to `app`. */
  apiFor(token: string | null): Api;
  /** A signed-in user. Premium lasts for 30 days. */
  addUser(options?: { premium?: boolean; name?: string; password?: string }): Promise<TestUser>;
  /** Listens on a free loopback port, and gives the address. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

export interface TestServerOptions extends AppObservers {
  env?: Record<string, string>;
  demo?: boolean;
  /** Shares this server's database and clock, as a second process would. */
  beside?: TestServer;
}

export function fetchFrom(app: FastifyInstance): typeof fetch {
  return async (url, { method, headers, body } = {}) => {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const reply = await app.inject({ url, method, headers, payload } as InjectOptions);
    return new Response(reply.rawPayload.length ? new Uint8Array(reply.rawPayload) : null, {
      status: reply.statusCode,
      headers: reply.headers as Record<string, string>,
    });
  };
}

/** The real app on a database of its own. The caller closes it. */
export async function createServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env, demo = false, beside } = options;
  const storage = beside?.storage ?? (await createStorage());
  const clock = beside?.clock ?? { now: Date.UTC(2027, 4, 1, 9) };
  const settings = readSettings({ LOG_LEVEL: 'error', ...storage.env, ...env }, { demo });
  const db = await openDatabase(settings);
  const context = { db, settings, now: () => clock.now };
  const app = await buildApp(context, options);
  const apiFor = (token: string | null) =>
    createHttpApi({ baseUrl: '', token, fetch: fetchFrom(app) });
  let userCount = beside ? 1_000_000 : 0;

  return {
    ...context,
    app,
    storage,
    clock,
    apiFor,
    async addUser({ premium, name, password } = {}) {
      const number = ++userCount;
      const row = {
        email: `user${number}@example.test`,
        display_name: name ?? `User ${number}`,
        password_hash: password ? await hashPassword(password) : null,
        premium_until: premium ? clock.now + 30 * DAY_MS : null,
      };
      const id = await createUser(db, row, clock.now);
      const { token, user } = await openSession(db, id, 'password', clock.now);
      return { ...user, token, headers: { authorization: `Bearer ${token}` }, api: apiFor(token) };
    },
    listen: () => app.listen({ port: 0, host: '127.0.0.1' }),
    async close() {
      await app.close();
      await db.destroy();
      if (!beside) await storage.remove();
    },
  };
}

/** The same, closed when the current test ends. */
export async function startServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await createServer(options);
  onTestFinished(() => server.close());
  return server;
}

import { errorReplySchema, routes, SERVER_TIME_HEADER } from '@orienteering/core';
import { squareDraft } from '@orienteering/core/testing';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createServer, startServer, type TestServer, type TestUser } from './support/server.ts';

let server: TestServer;
let user: TestUser;
beforeAll(async () => {
  server = await createServer();
  user = await server.addUser({ premium: true });
});
afterAll(() => server.close());

const post = (url: string, body: unknown, type = 'application/json'): InjectOptions => ({
  method: 'POST',
  url,
  headers: { 'content-type': type },
  payload: typeof body === 'string' ? body : JSON.stringify(body),
});
const course = (changes: object) => post('/courses', { ...squareDraft(), ...changes });
const point = { atMs: 0, lat: 0, lon: 0, accuracyM: 5 };
const chunk = (points: object[]) =>
  post('/participants/run/track', { recordingId: 'phone', index: 0, points });
const manyControls = Array.from({ length: 501 }, (_, index) => ({
  ...point,
  code: String(100 + index),
}));

test.each<[string, InjectOptions, number, string]>([
  ['an unknown address', { method: 'POST', url: '/nowhere' }, 404, 'nothing at this address'],
  ['a broken escape', { url: '/events/%zz' }, 400, 'malformed'],
  ['a NUL in an id', { url: '/events/a%00' }, 400, 'not an id'],
  ['a NUL in a code', { url: '/events/by-code/a%00' }, 404, 'No event'],
  ['a NUL in a name', course({ name: 'a\0' }), 400, 'ordinary text'],
  ['cut-off JSON', post('/courses', '{"name":'), 400, 'not valid JSON'],
  ['an empty body', post('/courses', ''), 400, 'body is empty'],
  ['null for a body', post('/courses', 'null'), 400, 'expected object'],
  ['a prototype in JSON', post('/courses', '{"__proto__":{"a":1}}'), 400, 'not valid JSON'],
  [
    'deep nesting',
    post('/courses', `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`),
    400,
    'Enter a name',
  ],
  ['XML', post('/courses', '<course/>', 'application/xml'), 415, 'as application/json'],
  ['JSON sent as text', post('/courses', squareDraft(), 'text/plain'), 415, 'as application/json'],
  ['a date as text', post('/events', { name: 'Sprint', opensAt: '2027-05-01' }), 400, 'since 1970'],
  ['a 2 MB course', course({ name: 'x'.repeat(2 ** 21) }), 413, '1 MB'],
  ['501 controls', course({ controls: manyControls }), 400, 'at most 500 controls'],
  [
    'a million empty courses',
    post('/courses/import', { courses: Array(1e6).fill({}) }),
    413,
    'at most 5000',
  ],
  ['51 points', chunk(Array(51).fill(point)), 400, 'at most 50 points'],
  ['2,000 points', chunk(Array(2000).fill(point)), 413, '64 kB'],
  ['a point off the globe', chunk([{ ...point, lat: 91 }]), 400, '90'],
  ['a point after 48 hours', chunk([{ ...point, atMs: 49 * 3_600_000 }]), 400, '48 hours'],
])('%s is refused in the one shape, with its cause', async (_, request, status, cause) => {
  const reply = await server.app.inject({
    ...request,
    headers: { ...request.headers, ...user.headers },
  });
  expect(reply.statusCode).toBe(status);
  expect(errorReplySchema.parse(reply.json()).error.message).toContain(cause);
});

test('a fault in a list is named by its path', async () => {
  const body = squareDraft();
  body.controls[2]!.code = '1';
  await expect(user.api.createCourse({ body })).rejects.toMatchObject({
    details: { fields: { 'controls.2.code': 'A code has three digits.' } },
  });
});

test.each(['/health', '/me', '/nowhere'])(
  "%s carries the server's time and security headers",
  async (url) => {
    const { headers } = await server.app.inject(url);
    expect(headers).toMatchObject({
      [SERVER_TIME_HEADER]: String(server.now()),
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    });
  },
);

test('only a server behind HTTPS insists on it', async () => {
  const secure = await startServer({ env: { PUBLIC_URL: 'https://orienteering.test' } });
  const { headers } = await server.app.inject('/health');
  expect(headers['strict-transport-security']).toBeUndefined();
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect((await secure.app.inject('/health')).headers['strict-transport-security']).toContain(
    'max-age',
  );
});

test('only demo mode lets in a page from another local port', async () => {
  const demo = await startServer({ demo: true });
  const allowed = async ({ app }: TestServer, origin: string) =>
    (
      await app.inject({
        method: 'OPTIONS',
        url: '/me',
        headers: { origin, 'access-control-request-method': 'GET' },
      })
    ).headers['access-control-allow-origin'];
  expect(await allowed(demo, 'http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed(demo, 'http://elsewhere.test')).toBeUndefined();
  expect(await allowed(server, 'http://localhost:8081')).toBeUndefined();
});

test.each([
  ['ECONNREFUSED', 503],
  ['ENOTFOUND', 503],
  ['SQLITE_FULL', 503],
  ['SQLITE_CORRUPT', 500],
])('a database that fails with %s gives %i', async (code, status) => {
  const { app, db } = await startServer({ env: { LOG_LEVEL: 'silent' } });
  await app.ready();
  vi.spyOn(db.getExecutor(), 'executeQuery').mockRejectedValue(
    Object.assign(new Error(), { code }),
  );
  expect((await app.inject('/health')).statusCode).toBe(status);
});

test('/openapi.json describes every route of the contract', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  for (const [operationId, { method, path, summary }] of Object.entries(routes)) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]).toMatchObject({
      operationId,
      summary,
    });
  }
});

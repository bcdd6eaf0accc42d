import type { InjectOptions } from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { createServer } from '../support/server.ts';
import { setScene, type Scene } from './scene.ts';
import { accessTable, ROLES, type Row } from './table.ts';

const registered: string[] = [];
const server = await createServer({
  // Fastify answers HEAD with the GET route's own hooks and handler.
  onRoute: ({ method, url }) => void (method === 'HEAD' || registered.push(`${method} ${url}`)),
});
afterAll(() => server.close());

function requestFor(route: string, row: Row, scene: Scene): InjectOptions {
  const { event, draft, runId, mapId, people } = scene;
  const [method, pattern] = route.split(' ') as [InjectOptions['method'], string];
  const ids: Record<string, string> = {
    events: event.id,
    courses: draft.id,
    participants: runId,
    maps: mapId,
  };
  const params: Record<string, string | undefined> = {
    id: row.id ?? ids[pattern.split('/')[1]!],
    code: event.code,
    userId: people.runner.id,
  };
  const url = pattern.replace(/:(\w+)/g, (_, name: string) => params[name] ?? '1');
  return { method, url, query: row.query, payload: row.body };
}

test('the table has a row for every route, and no other', async () => {
  expect(Object.keys(accessTable(await setScene(server))).sort()).toEqual([...registered].sort());
});

test.each(registered)(
  '%s answers each role as the table says, and leaks nothing',
  async (route) => {
    const scene = await setScene(server);
    const row = accessTable(scene)[route]!;
    const statuses = [];
    for (const role of ROLES) {
      const asker = role === 'signedOut' ? undefined : scene.people[role];
      const reply = await server.app.inject({
        ...requestFor(route, row, scene),
        headers: asker?.headers,
      });
      statuses.push(reply.statusCode);

      const others = Object.values(scene.people).filter((person) => person !== asker);
      const hidden = [
        ...others.map(({ email }) => email),
        ...(role === 'owner' ? [] : scene.secrets),
      ];
      expect(
        hidden.filter((text) => reply.body.includes(text)),
        role,
      ).toEqual([]);
    }
    expect(statuses).toEqual(row.statuses);
  },
);

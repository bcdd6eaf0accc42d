import { windowState } from '@orienteering/core';
import { expect, test } from 'vitest';
import { seedDemo } from '../src/demo/seed.ts';
import { DAY_MS, startServer, type TestServer } from './support/server.ts';

async function visit(server: TestServer) {
  const { api } = await server.addUser();
  const code = (await api.getServerInfo()).demo!.eventCode;
  const params = { id: (await api.findEventByCode({ params: { code } })).id };
  const event = await api.follow({ params, body: { code } });
  return { event, ...(await api.getResults({ params })) };
}

test('the demo has an open live event, with past runs that the rules have judged', async () => {
  const server = await startServer({ demo: true });
  await seedDemo(server.app, server);
  const { event, results } = await visit(server);

  expect(event.liveEnabled).toBe(true);
  expect(windowState(event, server.clock.now)).toBe('open');
  expect(results.map(({ displayName, status, rank }) => [displayName, status, rank])).toEqual([
    ['Demo runner 1', 'finished', 1],
    ['Demo runner 2', 'finished', 2],
    ['Demo runner 3', 'finished', 3],
    ['Demo runner 4', 'mispunch', null],
  ]);
  for (const result of results) expect(result).toMatchObject({ provisional: false, notes: [] });
});

test('a restart years later adds nothing, keeps the code and opens the event again', async () => {
  const server = await startServer({ demo: true });
  await seedDemo(server.app, server);
  const before = await visit(server);
  server.clock.now += 1000 * DAY_MS;
  await seedDemo(server.app, server);
  const after = await visit(server);

  expect(after.results).toEqual(before.results);
  expect(after.event).toMatchObject({ code: before.event.code, course: before.event.course });
  expect(windowState(after.event, server.clock.now)).toBe('open');
});

test('the demo refuses a database that was not its own, and adds nothing to it', async () => {
  const server = await startServer({ demo: true });
  await server.addUser();

  await expect(seedDemo(server.app, server)).rejects.toThrow('This database has real accounts');
  expect(await server.db.selectFrom('users').select('id').execute()).toHaveLength(1);
});

test('nobody can sign in as a demo account', async () => {
  const server = await startServer({ demo: true });
  await seedDemo(server.app, server);
  const users = await server.db.selectFrom('users').select(['email', 'password_hash']).execute();

  expect(users).toHaveLength(5);
  for (const { email, password_hash } of users) {
    expect(password_hash).toBeNull();
    await expect(server.apiFor(null).sendMagicLink({ body: { email } })).rejects.toMatchObject({
      code: 'invalid',
    });
  }
  expect(await server.db.selectFrom('tokens').selectAll().execute()).toEqual([]);
});

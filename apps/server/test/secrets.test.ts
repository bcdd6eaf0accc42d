import { squareDraft } from '@orienteering/core/testing';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { redKmz } from './support/maps.ts';
import { follow, openFor, outcome, publish, race, register } from './support/racing.ts';
import { DAY_MS, startServer, type TestServer } from './support/server.ts';

/** Every table that holds rows, as text. */
async function dump({ db }: TestServer): Promise<Record<string, string>> {
  const tables: Record<string, string> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (rows.length > 0) tables[name] = JSON.stringify(rows);
  }
  return tables;
}

test('passwords and tokens are stored only as hashes', async () => {
  const server = await startServer();
  const body = { email: 'runner@example.test', password: 'north by north', displayName: 'Runner' };
  const { token } = await server.apiFor(null).signUp({ body });
  const stored = Object.values(await dump(server)).join();
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(body.password);
  expect(stored).not.toContain(token);
});

test('a token lasts 90 days from its last use', async () => {
  const server = await startServer();
  const { api } = await server.addUser();
  const outcomes = [];
  for (const days of [89, 89, 90]) {
    server.clock.now += days * DAY_MS;
    outcomes.push(await outcome(api.getMe()));
  }
  expect(outcomes).toEqual(['ok', 'ok', 'signed_out']);
});

test('nothing of a deleted user remains but the course under other runs', async () => {
  const server = await startServer({ demo: true });
  const owner = await server.addUser({ name: 'The organiser', premium: true });
  const [runner, follower] = [await server.addUser(), await server.addUser()];
  const event = await publish(owner, openFor(1, server.now()));
  await race(owner, await publish(owner, openFor(1, server.now()), { name: 'Run alone' }));
  await race(owner, event);
  await race(runner, event);
  await follow(follower, event);
  expect(JSON.parse((await dump(server)).course_snapshots!)).toHaveLength(2);

  await owner.api.deleteMe();
  const left = Object.values(await dump(server)).join();
  for (const trace of [owner.id, owner.email, owner.displayName, 'Run alone', event.code]) {
    expect(left).not.toContain(trace);
  }
  await runner.api.deleteMe();
  await follower.api.deleteMe();
  expect(Object.keys(await dump(server)).sort()).toEqual(['attempts', 'migrations']);
});

test("a course cannot borrow another user's map", async () => {
  const server = await startServer();
  const [owner, other] = [await server.addUser(), await server.addUser()];
  const { id: mapId } = await owner.api.uploadMap({ name: 'Club map', bytes: await redKmz() });
  const course = await other.api.createCourse({ body: squareDraft() });
  expect(
    await outcome(other.api.updateCourse({ params: course, body: { ...course, mapId } })),
  ).toBe('not_found');
  expect((await publish(owner, openFor(1, server.now()), { mapId })).map?.id).toBe(mapId);
});

test('the log names routes, and holds no token, code, address or position', async () => {
  let log = '';
  const server = await startServer({
    env: { LOG_LEVEL: 'info' },
    logStream: { write: (line) => void (log += line) },
  });
  const user = await server.addUser();
  const event = await publish(user, openFor(1, server.now()));
  await user.api.findEventByCode({ params: event });
  await server.app.inject({ url: '/base-tiles/15/18028/9637', headers: user.headers });
  await server.app.inject(`/join/${event.code}`);
  const phone = await register(user, event);
  await phone.start();
  await sql`drop table track_chunks`.execute(server.db);
  expect(await outcome(phone.chunk(0))).toBe('internal');

  expect(log).toContain('/events/by-code/:code');
  expect(log).toContain('track_chunks');
  for (const secret of [user.token, user.email, event.code, '18028/', '59.33']) {
    expect(log).not.toContain(secret);
  }
});

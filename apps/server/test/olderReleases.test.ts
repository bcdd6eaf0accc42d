import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { at, squareRun } from '@orienteering/core/testing';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFileIn } from '../src/db/open.ts';
import { currentPositions } from '../src/live/positions.ts';
import { loadRun } from '../src/runs/store.ts';
import { loadFixes } from '../src/runs/track.ts';
import { colourProbe } from './support/maps.ts';
import { startServer } from './support/server.ts';
import { createStorage } from './support/storage.ts';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const FILES = readdirSync(FIXTURES).filter((name) => name.endsWith('.sqlite'));

test.each(FILES)('the database of release %s opens whole', async (name) => {
  const { env, remove } = await createStorage();
  onTestFinished(remove);
  copyFileSync(join(FIXTURES, name), sqliteFileIn(env.DATA_DIR));
  const server = await startServer({ env: { ...env, DATABASE_URL: '' } });
  const { db } = server;
  expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: 'ok' }]);
  expect((await sql`pragma foreign_key_check`.execute(db)).rows).toEqual([]);

  const body = { email: 'user1@example.test', password: 'fixture password' };
  const { token, user } = await server.apiFor(null).signIn({ body });
  const api = server.apiFor(token);
  expect(user).toMatchObject({ displayName: 'Owner', plan: 'premium' });

  const params = { id: (await api.listEvents()).events[0]!.id };
  const event = await api.getEvent({ params });
  const { results } = await api.getResults({ params });
  expect(results).toMatchObject([
    {
      displayName: 'Owner',
      rank: 1,
      elapsedS: 197,
      splits: [
        [1, 47],
        [2, 97],
        [3, 147],
      ],
    },
    { displayName: 'Slower', rank: 2, elapsedS: 394 },
    { displayName: 'Still out', status: 'running', splits: [[1, 47]] },
  ]);
  expect((await api.listEventPeople({ params })).people.at(-1)).toMatchObject({
    displayName: 'Follower',
    run: null,
  });
  expect(await currentPositions(db, event.id)).toMatchObject([
    { participantId: results[2]!.id, lastSeq: 1 },
  ]);
  expect((await api.getCourse({ params: { id: event.courseId } })).controls).toHaveLength(3);

  const run = await loadRun(db, results[0]!.id);
  expect(await loadFixes(db, run)).toEqual(squareRun());
  const owner = { ...user, token, api, headers: { authorization: `Bearer ${token}` } };
  const [red, green] = await colourProbe(server, owner, event.map!)(at(100, 100));
  expect(red! - green!).toBeGreaterThan(200);
});

import { LIMITS, rankRuns, recordVerdict, REGISTERED_RUN, resultSchema } from '@orienteering/core';
import { controlsAt, runAlong, squareDraft } from '@orienteering/core/testing';
import { expect, test } from 'vitest';
import { transact } from '../src/db/transact.ts';
import { createUser } from '../src/account/users.ts';
import { holdSnapshot } from '../src/runs/snapshots.ts';
import { insertRun, saveRun } from '../src/runs/store.ts';
import { openFor, outcome, publish, race, register, squareRunAt } from './support/racing.ts';
import { startServer } from './support/server.ts';

const inARow = (count: number, apartM: number) =>
  Array.from({ length: count }, (_, index): [number, number] => [(index + 1) * apartM, 0]);

test('a 24 h track round 200 controls is judged and comes back whole', async () => {
  const server = await startServer();
  const user = await server.addUser();
  const places = inARow(200, 216);
  const event = await publish(user, openFor(1, server.now()), { controls: controlsAt(...places) });
  const fixes = runAlong([[0, 0], places.at(-1)!, [0, 0]], 1);
  const phone = await race(user, event, fixes);

  const run = await phone.run();
  expect(run).toMatchObject({ status: 'finished', provisional: false });
  expect(run.punches).toHaveLength(200);
  const sent = fixes.slice(0, run.elapsedS! + 1).map(({ atMs, lat, lon }) => [atMs, lat, lon]);
  expect(run.elapsedS).toBeGreaterThan(86_380);
  expect(JSON.stringify((await user.api.getTrack(phone)).points)).toBe(JSON.stringify(sent));
});

test('the largest import is taken', async () => {
  const { api } = await (await startServer()).addUser({ premium: true });
  const course = squareDraft({ controls: controlsAt(...inARow(LIMITS.controlsPerCourse, 50)) });
  await api.importCourses({ body: { courses: Array(LIMITS.coursesPerImport).fill(course) } });
  expect((await api.listCourses()).courses.map(({ controlCount }) => controlCount)).toEqual(
    Array(100).fill(500),
  );
});

test('a full event ranks its 2,000 finishers, and refuses one more runner', async () => {
  const server = await startServer();
  const owner = await server.addUser();
  const event = await publish(owner, openFor(1, server.now()));
  const phone = await race(owner, event, squareRunAt(1.5));
  await transact(server.db, async (tx) => {
    const snapshotId = await holdSnapshot(tx, event.course);
    for (let number = 1; number < LIMITS.runnersPerEvent; number++) {
      const user = { email: `crowd${number}@example.test`, display_name: `Runner ${number}` };
      await insertRun(tx, await createUser(tx, user, server.now()), event, snapshotId);
    }
    const ending = {
      kind: 'finish' as const,
      endedAtMs: 500_000,
      finishMs: null,
      chunkCount: 4,
      actions: [],
    };
    const ended = { ...REGISTERED_RUN, startedAt: event.opensAt, ending };
    const runs = [1, 1.2, 2].map((pace) => recordVerdict(event.course, ended, squareRunAt(pace)));
    for (let key = 2; key <= 2000; key++) await saveRun(tx, { ...runs[key % 3]!, key });
  });

  const reply = await server.app.inject({
    url: `/events/${event.id}/results`,
    headers: owner.headers,
  });
  const { results } = reply.json();
  expect(results).toHaveLength(2000);
  expect(results).toEqual(rankRuns(resultSchema.array().parse(results)));
  expect(results[1332]).toMatchObject({ id: phone.params.id, rank: 1333 });
  expect((await phone.run()).rank).toBe(1333);
  expect(await outcome(register(await server.addUser(), event))).toBe('event_full');
});

import { publish } from '@orienteering/core/testing';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sweep } from '../../src/sweep.ts';
import { eventually, followLive } from '../support/liveClient.ts';
import { HOUR_MS, startServer } from '../support/server.ts';
import { liveScene } from './scene.ts';

test("a position reaches its own event's followers, and no other's", async () => {
  const { address, owner, runner, follower, settings, connect, follow, position } =
    await liveScene();
  const elsewhere = await followLive(address, owner.token, (await publish(owner, settings)).id);
  const watchers = [await follow(follower), await follow(owner)];
  (await connect(runner)).send(position({ lastSeq: 2 }));

  for (const watcher of watchers) {
    await eventually(() => expect(watcher.positions()).toEqual([position({ lastSeq: 2 })]));
  }
  expect(elsewhere.positions()).toEqual([]);
});

test('a new follower finds a runner who is out of coverage, until their race ends', async () => {
  const scene = await liveScene();
  const { server, runner, follower, follow, position } = scene;
  const first = await follow(follower);
  const phone = await scene.connect(runner);
  phone.send(position());
  await first.answer('position');
  phone.socket.terminate();
  await sweep(server);
  expect((await follow(follower)).positions()).toEqual([position()]);

  await scene.quit(runner, scene.runId);
  expect((await follow(follower)).positions()).toEqual([]);
  await sweep(server);
  expect(await server.db.selectFrom('live_positions').selectAll().execute()).toEqual([]);
});

test('a backlog never moves a marker back, and a position dated ahead does not freeze it', async () => {
  const { server, runner, follower, connect, follow, position } = await liveScene();
  const { now } = server.clock;
  const watcher = await follow(follower);
  const phone = await connect(runner);
  phone.send(position({ at: now + HOUR_MS, lastSeq: 2 }));
  phone.send(position({ at: now - 5000, lastSeq: 1 }));
  await watcher.answer('position');
  (await connect(runner)).send(position({ at: now - 10_000, lastSeq: 0 }));
  await follow(follower);

  server.clock.now += 5000;
  phone.send(position({ lastSeq: 3 }));
  await eventually(() =>
    expect(watcher.positions()).toEqual([
      position({ at: now, lastSeq: 2 }),
      position({ lastSeq: 3 }),
    ]),
  );
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a runner on one process is followed from another, also after the database drops them',
  async () => {
    const { server, event, runner, follower, connect, follow, position } = await liveScene();
    const second = await startServer({ beside: server });
    const far = await followLive(await second.listen(), follower.token, event.id);
    const near = await follow(follower);
    const phone = await connect(runner);
    phone.send(position({ lastSeq: 1 }));
    await eventually(() => expect(far.positions()).toEqual([position({ lastSeq: 1 })]));

    const { rows } = await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(server.db);
    expect(rows).toHaveLength(2);
    await expect
      .poll(() => (phone.send(position({ lastSeq: 2 })), far.positions().at(-1)?.lastSeq), {
        timeout: 30_000,
        interval: 200,
      })
      .toBe(2);
    expect(near.positions().filter(({ lastSeq }) => lastSeq === 1)).toHaveLength(1);
  },
);

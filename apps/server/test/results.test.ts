import { expect, test } from 'vitest';
import { openFor, publish, race, register, squareRunAt } from './support/racing.ts';
import { DAY_MS, HOUR_MS, startServer } from './support/server.ts';

test('a table that one process has kept follows every change made through another', async () => {
  const server = await startServer();
  const owner = await server.addUser();
  const event = await publish(owner, openFor(2, server.clock.now));
  server.clock.now += HOUR_MS;
  const params = { id: event.id };
  const reader = (await startServer({ beside: server })).apiFor(owner.token);
  const table = async () =>
    (await reader.getResults({ params })).results.map(
      ({ rank, displayName, status, splits }) =>
        `${rank} ${displayName} ${status} ${splits.length}`,
    );
  const slow = await server.addUser({ name: 'Slow' });
  const fast = await server.addUser({ name: 'Fast' });
  const out = await register(await server.addUser({ name: 'Out' }), event);
  expect(await table()).toEqual([]);

  await race(slow, event, squareRunAt(2));
  await out.start();
  expect(await table()).toEqual(['1 Slow finished 3', 'null Out running 0']);

  await race(fast, event);
  await out.punch(1, 47);
  expect(await table()).toEqual(['1 Fast finished 3', '2 Slow finished 3', 'null Out running 1']);

  await owner.api.removeEventPerson({ params: { ...params, userId: fast.id } });
  expect(await table()).toEqual(['1 Slow finished 3', 'null Out running 1']);

  await slow.api.renameMe({ body: { displayName: 'Steady' } });
  server.clock.now += 2 * DAY_MS;
  expect(await table()).toEqual(['1 Steady finished 3', 'null Out dnf 1']);

  await out.chunk(0);
  expect(await table()).toEqual(['1 Steady finished 3', 'null Out running 1']);
});

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  contract,
  DAY_MS,
  follow,
  HOUR_MS,
  openEvent,
  openFor,
  outcome,
  race,
  register,
  squareRunAt,
} from './backends.ts';

contract('a code shows the card, in any spelling, and nothing of the course', async (backend) => {
  const { runner, event, params } = await openEvent(backend);
  const code = `${event.code.slice(0, 3)} - ${event.code.slice(3)}`.toLowerCase();
  const card = await runner.api.findEventByCode({ params: { code } });
  expect(event.code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(card).toMatchObject({ id: event.id, ownerName: 'Owner', controlCount: 3, myRun: null });
  expect(Object.keys(card)).not.toContain('sketch');
  expect(await outcome(runner.api.getEvent({ params }))).toBe('not_found');
  expect(await outcome(register(runner, { ...event, code: '000000' }))).toBe('not_found');
});

contract('publishing or registering twice makes one event and one run', async (backend) => {
  const { owner, runner, event } = await openEvent(backend);
  const again = { body: { ...event, id: randomUUID() } };
  expect(await owner.api.publishEvent(again)).toEqual(await owner.api.publishEvent(again));
  expect((await register(runner, event)).params).toEqual((await register(runner, event)).params);
  expect((await runner.api.listEvents()).events).toMatchObject([{ id: event.id, runnerCount: 1 }]);
  expect((await owner.api.listEvents()).events).toHaveLength(2);
});

contract('a follower can become a runner, and withdraw until they start', async (backend) => {
  const { owner, runner, event, params } = await openEvent(backend);
  expect(await follow(runner, event)).toMatchObject({ isFollower: true, course: event.course });
  expect((await owner.api.listEventPeople({ params })).people).toEqual([
    { userId: runner.id, displayName: 'Runner', run: null },
  ]);

  const withdrawn = await register(runner, event);
  expect(await runner.api.getEvent({ params })).toMatchObject({
    isFollower: false,
    myRun: { status: 'registered' },
  });
  await runner.api.leaveEvent({ params });
  await expect(withdrawn.start()).rejects.toMatchObject({
    code: 'not_found',
    message: expect.stringContaining('withdrawn'),
  });

  await (await register(runner, event)).start();
  expect(await outcome(runner.api.leaveEvent({ params }))).toBe('already_started');
});

contract('a removed runner keeps their run, and needs a new code to come back', async (backend) => {
  const { owner, runner, event, params } = await openEvent(backend);
  const phone = await register(runner, event);
  await owner.api.removeEventPerson({ params: { ...params, userId: runner.id } });
  expect(await phone.race()).toMatchObject({ status: 'finished', eventId: null, rank: null });
  expect(await owner.api.getResults({ params })).toEqual({ results: [] });
  expect(await outcome(owner.api.getTrack(phone))).toBe('not_found');
  expect(await outcome(runner.api.getEvent({ params }))).toBe('not_found');
  expect(await outcome(register(runner, event))).toBe('removed');
  expect(await outcome(follow(runner, event))).toBe('removed');

  const renewed = await owner.api.replaceEventCode({ params });
  expect(await outcome(follow(runner, event))).toBe('not_found');
  expect(await outcome(follow(runner, renewed))).toBe('ok');
});

contract('equal results share a rank, in the table and in History', async (backend) => {
  const { owner, event, params } = await openEvent(backend);
  const tracks = {
    Slow: squareRunAt(2),
    Lost: squareRunAt(1).slice(0, 60),
    First: squareRunAt(1),
    Equal: squareRunAt(1),
  };
  const historyRanks = [];
  const runners = [];
  for (const [name, fixes] of Object.entries(tracks)) {
    runners.push(await backend.addUser({ name }));
    await race(runners.at(-1)!, event, fixes);
  }
  await register(owner, event);
  for (const { api } of runners) historyRanks.push((await api.listMyRuns()).runs[0]!.rank);

  expect(historyRanks).toEqual([3, null, 1, 1]);
  expect((await owner.api.getResults({ params })).results).toMatchObject([
    { displayName: 'First', rank: 1, elapsedS: 197, finishedAt: event.opensAt + 197_000 },
    {
      displayName: 'Equal',
      rank: 1,
      splits: [
        [1, 47],
        [2, 97],
        [3, 147],
      ],
    },
    { displayName: 'Slow', rank: 3, elapsedS: 394 },
    { displayName: 'Lost', rank: null, status: 'mispunch' },
  ]);
});

contract('a rogaining ranks by points after the penalty, then by time', async (backend) => {
  const { owner, runner, event, params } = await openEvent(backend, {
    type: 'rogaining',
    timeLimitMin: 5,
    penaltyPerMin: 2,
  });
  const quick = await race(owner, event, squareRunAt(1).slice(0, 110));
  const late = await race(runner, event, squareRunAt(2));
  const expected = [
    { points: 26, rank: 1 },
    { points: 20, rank: 2 },
  ];
  expect((await owner.api.getResults({ params })).results).toMatchObject(expected);
  expect([await late.run(), await quick.run()]).toMatchObject(expected);
});

contract(
  'a run begun outside the window is unranked until the window takes it in',
  async (backend) => {
    const { owner, runner, event, params } = await openEvent(backend);
    const phone = await register(runner, event);
    backend.clock.now += 3 * HOUR_MS;
    expect(await phone.race(backend.clock.now)).toMatchObject({
      status: 'finished',
      rank: null,
      notes: [{ kind: 'outsideWindow' }],
    });

    await owner.api.updateEvent({ params, body: { ...openFor(4, event.opensAt), name: 'Late' } });
    expect(await phone.run()).toMatchObject({ rank: 1, notes: [], eventName: 'Late' });
    await owner.api.updateEvent({ params, body: openFor(1, event.opensAt) });
    expect((await phone.run()).rank).toBe(1);
  },
);

contract('a start cannot be dated ahead, into a window that has yet to open', async (backend) => {
  const { owner, runner, event, params } = await openEvent(backend);
  const { opensAt } = await owner.api.updateEvent({
    params,
    body: openFor(1, event.opensAt + HOUR_MS),
  });
  const run = await (await register(runner, event)).race(opensAt);
  expect(run).toMatchObject({ startedAt: backend.clock.now, rank: null });
});

contract(
  'a silent run shows as dnf a day after the window, until its upload arrives',
  async (backend) => {
    const { owner, runner, event, params } = await openEvent(backend);
    const phone = await register(runner, event);
    const shown = async () => [
      (await owner.api.getResults({ params })).results[0]!.status,
      (await owner.api.listEventPeople({ params })).people[0]!.run!.status,
      (await runner.api.getEvent({ params })).myRun!.status,
      (await phone.run()).status,
    ];
    await phone.start();
    backend.clock.now = event.closesAt + DAY_MS - 1;
    expect(new Set(await shown())).toEqual(new Set(['running']));
    backend.clock.now += 1;
    expect(new Set(await shown())).toEqual(new Set(['dnf']));
    expect(await phone.race()).toMatchObject({ status: 'finished', rank: 1 });
  },
);

contract("nobody sees another's track while either of them is out", async (backend) => {
  const { owner, runner, event } = await openEvent(backend);
  const [done, out] = [await race(owner, event), await register(runner, event)];
  await out.start();
  await out.chunk(0);
  expect(await outcome(runner.api.getTrack(done))).toBe('own_race_on');
  expect((await runner.api.getTrack(out)).points).toHaveLength(50);
  expect((await owner.api.getTrack(out)).points).toEqual([]);

  await out.race();
  expect((await runner.api.getTrack(done)).lengthM).toBe(788);
  expect((await owner.api.getTrack(out)).lengthM).toBe(788);
});

import { ApiError, COURSE_TYPES, judgeRun, UnreachableError } from '@orienteering/core';
import type { Api, EndTap, Fix, RunnerAction } from '@orienteering/core';
import { openAround, publish, qrTextOf, squareRun } from '@orienteering/core/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Phone } from '../../apps/mobile/test/support/phone.ts';
import { startServer, type TestServer } from '../../apps/server/test/support/server.ts';
import { enter } from '../support/clients.ts';

const RACES = Number(process.env.FAULTY_RACES ?? 60);

const cycle = <Value>(values: Value[]) => {
  let index = 0;
  return () => values[index++ % values.length]!;
};

const FAULTS = ['lostRequest', 'lostReply', 'duplicate', 'signed_out', 'internal', 'kill'] as const;

const story = fc.record({
  type: fc.constantFrom(...COURSE_TYPES),
  batchSizes: fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 }),
  scan: fc.record({ seq: fc.integer({ min: 1, max: 3 }), atS: fc.integer({ min: 1, max: 150 }) }),
  tap: fc.record({
    kind: fc.constantFrom<EndTap['kind']>('finish', 'finish', 'quit'),
    atS: fc.integer({ min: 60, max: 260 }),
  }),
  networkFaults: fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2 }), {
    maxLength: 40,
    size: 'max',
  }),
  killsAtWrite: fc.uniqueArray(fc.integer({ min: 2, max: 150 }), { maxLength: 6 }),
});
type Story = typeof story extends fc.Arbitrary<infer Value> ? Value : never;

async function raceThrough(server: TestServer, plan: Story) {
  const owner = await server.addUser({ premium: true });
  const event = await publish(owner, openAround(server.clock.now), {
    type: plan.type,
    punchMethod: 'both',
    ...(plan.type === 'rogaining' && { timeLimitMin: 2, penaltyPerMin: 3 }),
    ...(plan.type === 'scatter' && { requiredCount: 2 }),
  });
  const ownersCourse = await owner.api.getCourse({ params: { id: event.courseId } });
  const runner = await server.addUser();
  const params = { id: await enter(runner, event) };

  let onKill = () => {};
  const kill = () => {
    phone.relaunch();
    onKill();
  };
  /** The system hands an input over again when the app died before it was stored. */
  async function survive(step: () => Promise<void>): Promise<void> {
    const killed = new Promise<boolean>((resolve) => (onKill = () => resolve(true)));
    if (await Promise.race([step().then(() => false), killed])) await survive(step);
  }

  const faults = [...plan.networkFaults];
  const faultyCall = (name: 'startRun') => async (input: never) => {
    const fault = faults.shift();
    if (fault === 'lostRequest') throw new UnreachableError();
    if (fault === 'signed_out' || fault === 'internal') throw new ApiError(fault, 'A fault.');
    if (fault === 'duplicate') await runner.api[name](input).catch(() => {});
    const reply = await runner.api[name](input);
    if (fault === 'lostReply') throw new UnreachableError();
    if (fault === 'kill') kill();
    return reply;
  };
  const phone = new Phone({
    userId: runner.id,
    now: server.clock.now,
    apiOf: () => new Proxy({} as Api, { get: (_, name: 'startRun') => faultyCall(name) }),
  });
  await phone.start({ ...params, course: event.course });
  let writes = 0;
  phone.beforeWrite = () => void (plan.killsAtWrite.includes(++writes) && kill());

  const text = qrTextOf(ownersCourse, plan.scan.seq);
  const scan: RunnerAction = { kind: 'scan', text, atMs: plan.scan.atS * 1000 + 300 };
  const end: EndTap = { kind: plan.tap.kind, atMs: plan.tap.atS * 1000 + 600 };
  const fixes = squareRun();
  const actions = [scan, end].sort((a, b) => a.atMs - b.atMs);

  // An action goes in as soon as it is due, so the batch that spans it arrives late.
  async function actUpTo(atMs: number): Promise<void> {
    while (actions[0] && actions[0].atMs < atMs) {
      const action = actions.shift()!;
      phone.time.ms = action.atMs;
      await survive(() => phone.engine.recorder[action.kind as 'scan'](text));
    }
  }
  const nextSize = cycle(plan.batchSizes);
  for (const waiting: Fix[] = [...fixes]; waiting.length > 0;) {
    const batch = waiting.splice(0, nextSize());
    await actUpTo(batch.at(-1)!.atMs);
    await survive(() => phone.deliver(batch));
    await survive(() => phone.engine.outbox.nudge());
  }
  await actUpTo(Infinity);
  let local = { sync: 'pending' } as Awaited<ReturnType<Phone['latestRun']>>;
  for (let round = 0; round < 100 && local.sync === 'pending'; round++) {
    await survive(async () => {
      await phone.engine.outbox.wake();
      local = await phone.latestRun();
    });
  }
  phone.close();

  const faultFree = judgeRun(event.course, { fixes, actions: [scan], end });
  const { status, elapsedS, points, punches } = faultFree;
  expect(local).toMatchObject({ status, elapsedS, points, sync: 'synced' });
  const run = await runner.api.getRun({ params });
  expect(run).toMatchObject({ status, elapsedS, points, punches, provisional: false });
  const track = await runner.api.getTrack({ params });
  expect(track.points).toEqual(
    fixes
      .filter(({ atMs }) => atMs <= (faultFree.finishMs ?? end.atMs))
      .map(({ atMs, lat, lon }) => [atMs, lat, lon]),
  );
}

it(
  `delivers every point and punch once in ${RACES} races full of faults`,
  { timeout: 0 },
  async () => {
    const server = await startServer();
    await fc.assert(
      fc.asyncProperty(story, (plan) => raceThrough(server, plan)),
      { seed: 2027, numRuns: RACES, endOnFailure: true },
    );
  },
);

import { runAlong } from '@orienteering/core/testing';
import { expect } from 'vitest';
import { contract, openEvent, outcome, race, register } from './backends.ts';

/** It turns about 25 m short of the first and the third control. */
const cutCorners = runAlong([
  [0, 0],
  [180, 15],
  [200, 200],
  [20, 185],
  [0, 0],
]);

contract(
  'granting the near misses finishes the run, and an undo takes it back',
  async (backend) => {
    const { owner, runner, event, params } = await openEvent(backend);
    const phone = await race(runner, event, cutCorners);
    const control = (seq: number) => ({ params: { ...phone.params, seq } });
    const isRequested = async () =>
      (await owner.api.listEventPeople({ params })).people[0]!.run!.reviewRequested;
    const before = await phone.run();
    expect(before).toMatchObject({ status: 'mispunch', punches: [] });
    expect((await runner.api.getReview(phone)).nearMisses.map(({ standing }) => standing)).toEqual([
      'grantable',
      'reached',
      'grantable',
    ]);
    await runner.api.requestReview(phone);
    expect(await isRequested()).toBe(true);
    expect(await outcome(runner.api.grantControl(control(1)))).toBe('forbidden');

    expect(await owner.api.grantControl(control(1))).toMatchObject({
      nearMisses: [{ seq: 3 }],
      grants: [{ seq: 1 }],
    });
    expect((await owner.api.grantControl(control(3))).nearMisses).toEqual([]);
    expect(await isRequested()).toBe(false);
    const run = await phone.run();
    expect(run).toMatchObject({ status: 'finished', adjusted: true, rank: 1 });
    expect(run.punches.map(({ method }) => method)).toEqual(['review', 'gps', 'review']);

    await owner.api.undoGrant(control(1));
    await owner.api.undoGrant(control(3));
    expect(await phone.run()).toEqual(before);
  },
);

contract(
  'grants give the same result in any order, when a control is passed again later',
  async (backend) => {
    const { owner, event } = await openEvent(backend);
    // It misses all three, and goes through the second on its way home.
    const fixes = runAlong([
      [0, 0],
      [180, 15],
      [185, 185],
      [15, 185],
      [100, 100],
      [200, 200],
      [0, 0],
    ]);
    const results = [];
    for (const order of [
      [1, 2, 3],
      [3, 1, 2],
      [2, 3, 1],
    ]) {
      const phone = await race(await backend.addUser(), event, fixes);
      for (const seq of order) {
        const { nearMisses } = await owner.api.getReview(phone);
        expect(nearMisses.map((miss) => miss.seq)).toContain(seq);
        await owner.api.grantControl({ params: { ...phone.params, seq } });
      }
      const { status, elapsedS, punches } = await phone.run();
      results.push({ status, elapsedS, punches });
    }
    expect(results[0]!.status).toBe('finished');
    expect(results).toEqual([results[0], results[0], results[0]]);
  },
);

contract('a near miss can be granted though a later pass punched it', async (backend) => {
  const { owner, runner, event } = await openEvent(backend);
  // It misses the first control, gets the others, and goes through the first on its way home.
  const fixes = runAlong([
    [0, 0],
    [180, 15],
    [200, 200],
    [0, 200],
    [200, 0],
    [100, -60],
    [0, 0],
  ]);
  const phone = await race(runner, event, fixes);
  expect(await phone.run()).toMatchObject({ status: 'mispunch', punches: [{ seq: 1 }] });
  expect((await owner.api.getReview(phone)).nearMisses).toMatchObject([
    { seq: 1, atMs: 46_000, standing: 'grantable' },
    { seq: 2, standing: 'reached' },
    { seq: 3, standing: 'reached' },
  ]);

  await owner.api.grantControl({ params: { ...phone.params, seq: 1 } });
  expect(await phone.run()).toMatchObject({ status: 'finished', rank: 1 });
});

contract('there is no grant without the whole track, or from far away', async (backend) => {
  const { owner, runner, event } = await openEvent(backend);
  const phone = await register(
    runner,
    event,
    runAlong([
      [0, 0],
      [200, 0],
      [200, 100],
    ]),
  );
  const grant = (seq: number) =>
    outcome(owner.api.grantControl({ params: { ...phone.params, seq } }));
  await phone.start();
  await phone.finish();
  expect(await grant(2)).toBe('pending_sync');
  await phone.track();
  expect([await grant(1), await grant(2), await grant(9)]).toEqual([
    'conflict',
    'conflict',
    'conflict',
  ]);

  await runner.api.requestReview(phone);
  await owner.api.dismissReview(phone);
  expect((await phone.run()).reviewRequested).toBe(false);
});

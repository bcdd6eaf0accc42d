import { judgeRun } from '@orienteering/core';
import { fixAt, qrTextOf, squareRun } from '@orienteering/core/testing';
import fc from 'fast-check';
import { expect } from 'vitest';
import { contract, openEvent, outcome, register } from './backends.ts';

contract('nothing is taken before the start, or from a second phone', async (backend) => {
  const { runner, event } = await openEvent(backend);
  const first = await register(runner, event);
  const second = await register(runner, event, squareRun(), 'tablet');
  const uploadsFrom = (phone: typeof first) =>
    Promise.all([phone.punch(1, 47), phone.chunk(0), phone.finish(), phone.quit()].map(outcome));
  expect(new Set(await uploadsFrom(first))).toEqual(new Set(['not_started']));

  await first.start();
  await first.start();
  expect(await outcome(second.start())).toBe('started_elsewhere');
  expect(new Set(await uploadsFrom(second))).toEqual(new Set(['started_elsewhere']));
});

contract("the phone's word is provisional, and the track has the last one", async (backend) => {
  const { runner, event } = await openEvent(backend);
  const phone = await register(runner, event);
  await phone.start();
  await phone.punch(2, 20);
  await phone.punch(1, 10);
  expect(await outcome(phone.punch(1, 10))).toBe('duplicate_punch');
  await phone.finish({ finishMs: 40_000 });
  expect(await phone.run()).toMatchObject({
    status: 'mispunch',
    provisional: true,
    punches: [{ seq: 1 }, { seq: 2 }],
  });
  await phone.punch(3, 30);
  for (const index of [4, 3, 1, 0]) await phone.chunk(index);
  expect(await phone.run()).toMatchObject({
    status: 'finished',
    elapsedS: 40,
    provisional: true,
    rank: null,
  });

  await phone.chunk(2);
  expect(await phone.run()).toMatchObject({ elapsedS: 197, provisional: false, rank: 1 });
});

contract('uploads in any order, and repeated, give the result of the rules', async (backend) => {
  const { event } = await openEvent(backend);
  const fixes = squareRun();
  const end = { kind: 'finish', atMs: 200_000 } as const;
  const { status, elapsedS, punches, notes } = judgeRun(event.course, { fixes, actions: [], end });
  const twice = [0, 1, 2, 3, 4, 5, 6, 7, 8].flatMap((step) => [step, step]);

  for (const order of fc.sample(fc.shuffledSubarray(twice, { minLength: 18 }), {
    seed: 1,
    numRuns: 8,
  })) {
    const phone = await register(await backend.addUser(), event, fixes);
    await phone.start();
    for (const step of order) {
      if (step < 5) await phone.chunk(step);
      else if (step < 8) await outcome(phone.punch(step - 4, step));
      else await phone.finish();
    }
    expect(await phone.run()).toMatchObject({
      status,
      elapsedS,
      punches,
      notes,
      provisional: false,
    });
  }
});

contract('a punch after the verdict changes nothing', async (backend) => {
  const { runner, event } = await openEvent(backend);
  const phone = await register(runner, event, squareRun().slice(0, 110));
  const judged = await phone.race();
  await phone.punch(3, 100);
  expect(judged.status).toBe('mispunch');
  expect(await phone.run()).toEqual(judged);
});

contract(
  'fixes that turn up after the tap reopen the run, but cannot lengthen it',
  async (backend) => {
    const { runner, event } = await openEvent(backend);
    const fixes = squareRun();
    const late = fixes.splice(125, 50);
    const phone = await register(runner, event, [...fixes.slice(0, 150), ...late]);
    const end = { endedAtMs: 199_000, finishMs: 199_000 };
    await phone.start();
    await phone.finish({ ...end, chunkCount: 3 });
    for (const index of [0, 1, 2]) await phone.chunk(index);
    expect(await phone.run()).toMatchObject({ status: 'mispunch', provisional: false });

    expect(await outcome(phone.finish({ endedAtMs: 300_000 }))).toBe('conflict');
    await phone.finish(end);
    expect((await phone.run()).provisional).toBe(true);
    await phone.chunk(3);
    await phone.finish({ ...end, chunkCount: 3 });
    expect(await phone.run()).toMatchObject({
      status: 'finished',
      elapsedS: 197,
      provisional: false,
    });
  },
);

contract('quitting is a dnf with no time, even with no track at all', async (backend) => {
  const { runner, event } = await openEvent(backend);
  const phone = await register(runner, event, []);
  await phone.start();
  await phone.quit();
  await phone.finish();
  expect(await phone.run()).toMatchObject({
    status: 'dnf',
    elapsedS: null,
    finishedAt: null,
    provisional: false,
  });
});

contract('points are rounded as on the phone before they are judged', async (backend) => {
  const { runner, event } = await openEvent(backend);
  const phone = await register(runner, event, [{ ...fixAt(60, 200, 0), accuracyM: 30.04 }]);
  expect((await phone.race()).punches).toMatchObject([{ seq: 1, atMs: 60_000 }]);
});

contract('a scan counts only with the secret that is printed at the control', async (backend) => {
  const { owner, runner, event } = await openEvent(backend, { punchMethod: 'qr' });
  const course = await owner.api.getCourse({ params: { id: event.courseId } });
  const { id, qrHash } = event.course.controls[2]!;
  const texts = [qrTextOf(course, 1), qrTextOf(course, 2), `GPSO1:${course.id}:${id}:${qrHash}`];
  const phone = await register(runner, event);
  await phone.start();
  expect(await outcome(phone.punch(1, 50))).toBe('invalid');
  expect(await outcome(phone.punch(1, 50, texts[1]))).toBe('invalid');
  expect(await outcome(phone.punch(1, 50, texts[0]))).toBe('ok');
  expect(await outcome(phone.punch(3, 150, texts[2]))).toBe('invalid');

  await phone.finish({
    actions: texts.map((text, index) => ({ kind: 'scan', atMs: (index + 1) * 50_000, text })),
  });
  await phone.track();
  expect(await phone.run()).toMatchObject({
    status: 'mispunch',
    punches: [
      { seq: 1, method: 'qr' },
      { seq: 2, method: 'qr' },
    ],
  });
});

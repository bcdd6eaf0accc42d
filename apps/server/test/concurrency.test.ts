import { squareDraft } from '@orienteering/core/testing';
import { expect, test } from 'vitest';
import { openFor, outcome, publish, register } from './support/racing.ts';
import { startServer } from './support/server.ts';

const times = <Value>(count: number, make: (index: number) => Promise<Value>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const successes = (outcomes: string[]) => outcomes.filter((code) => code === 'ok').length;

test('twenty simultaneous creates by a free user leave one course', async () => {
  const { api } = await (await startServer()).addUser();
  const outcomes = await times(20, () => outcome(api.createCourse({ body: squareDraft() })));
  expect(outcomes.sort()).toEqual(['ok', ...Array(19).fill('premium_required')]);
  expect((await api.listCourses()).courses).toHaveLength(1);
});

test('twenty simultaneous publishes by a free user leave one open event', async () => {
  const server = await startServer();
  const { api } = await server.addUser();
  const { id } = await api.createCourse({ body: squareDraft() });
  const body = { ...openFor(1, server.now()), courseId: id };
  expect(successes(await times(20, () => outcome(api.publishEvent({ body }))))).toBe(1);
});

test('of simultaneous saves over one version, one wins', async () => {
  const { api } = await (await startServer()).addUser();
  const course = await api.createCourse({ body: squareDraft() });
  expect(
    successes(await times(10, () => outcome(api.updateCourse({ params: course, body: course })))),
  ).toBe(1);
});

test('of simultaneous sign-ups with one address, one wins', async () => {
  const api = (await startServer()).apiFor(null);
  const body = { email: 'twin@example.test', password: 'north by north', displayName: 'Twin' };
  expect((await times(3, () => outcome(api.signUp({ body })))).sort()).toEqual([
    'email_taken',
    'email_taken',
    'ok',
  ]);
});

test('a runner who registers during an edit holds the course that stands', async () => {
  const server = await startServer();
  const runner = await server.addUser();
  await times(10, async () => {
    const owner = await server.addUser();
    const event = await publish(owner, openFor(1, server.now()));
    const edit = {
      params: { id: event.courseId },
      body: { ...squareDraft({ punchRadiusM: 30 }), version: 1 },
    };
    const [phone, edited] = await Promise.all([
      register(runner, event),
      outcome(owner.api.updateCourse(edit)),
    ]);
    const { course } = await phone.run();
    expect(course).toEqual((await owner.api.getEvent({ params: event })).course);
    expect([edited, course.punchRadiusM]).toBeOneOf([
      ['ok', 30],
      ['course_locked', 15],
    ]);
  });
});

test('a start and a withdrawal that cross cannot both succeed', async () => {
  const server = await startServer();
  const event = await publish(await server.addUser(), openFor(1, server.now()));
  await times(10, async () => {
    const runner = await server.addUser();
    const phone = await register(runner, event);
    const outcomes = await Promise.all(
      [runner.api.leaveEvent({ params: event }), phone.start()].map(outcome),
    );
    expect(outcomes).toBeOneOf([
      ['ok', 'not_found'],
      ['already_started', 'ok'],
    ]);
  });
});

test('a registration that crosses the deletion of its account leaves nothing behind', async () => {
  const server = await startServer();
  const event = await publish(await server.addUser(), openFor(1, server.now()));
  const entry = { params: event, body: event };
  await times(20, async () => {
    const { api } = await server.addUser();
    const [registered] = await Promise.all([outcome(api.register(entry)), api.deleteMe()]);
    expect(registered).toBeOneOf(['ok', 'signed_out']);
  });
  expect(await server.db.selectFrom('course_snapshots').select('id').execute()).toEqual([]);
});

test('a run whose pieces all arrive at once is judged', async () => {
  const server = await startServer();
  const owner = await server.addUser();
  const event = await publish(owner, openFor(1, server.now()));
  await times(20, async () => {
    const phone = await register(await server.addUser(), event);
    await phone.start();
    await Promise.all([
      phone.finish(),
      times(phone.chunkCount, phone.chunk),
      times(3, (index) => outcome(phone.punch(index + 1, index))),
    ]);
  });
  const judged = {
    provisional: false,
    rank: 1,
    splits: [
      [1, 47],
      [2, 97],
      [3, 147],
    ],
  };
  expect((await owner.api.getResults({ params: event })).results).toMatchObject(
    Array(20).fill(judged),
  );
});

test('a refused upload costs those that arrive with it nothing', async () => {
  const server = await startServer();
  const [runner, idler] = [await server.addUser(), await server.addUser()];
  const event = await publish(runner, openFor(1, server.now()));
  const [phone, unstarted] = [await register(runner, event), await register(idler, event)];
  await phone.start();
  const uploads = [phone.punch(1, 47), phone.chunk(0), unstarted.chunk(0), phone.chunk(1)];
  expect(await Promise.all(uploads.map(outcome))).toEqual(['ok', 'ok', 'not_started', 'ok']);
  expect((await phone.run()).punches).toHaveLength(1);
  expect((await runner.api.getTrack(phone)).points).toHaveLength(100);
});

test("one server's results show each change made through another at once", async () => {
  const first = await startServer();
  const second = await startServer({ beside: first });
  const [owner, runner] = [await first.addUser(), await first.addUser()];
  const event = await publish(owner, openFor(1, first.now()));
  const phone = await register(runner, event);
  const steps: [() => Promise<unknown>, object[]][] = [
    [async () => {}, []],
    [phone.start, [{ status: 'running', splits: [] }]],
    [() => phone.punch(1, 47), [{ splits: [[1, 47]] }]],
    [phone.finish, [{ provisional: true }]],
    [phone.track, [{ rank: 1 }]],
    [() => runner.api.renameMe({ body: { displayName: 'New' } }), [{ displayName: 'New' }]],
    [() => owner.api.removeEventPerson({ params: { id: event.id, userId: runner.id } }), []],
  ];
  for (const [change, results] of steps) {
    await change();
    expect(await second.apiFor(owner.token).getResults({ params: event })).toMatchObject({
      results,
    });
  }
});

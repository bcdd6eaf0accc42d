import { expect } from 'vitest';
import { contract, openEvent, outcome, race, register } from './backends.ts';

const account = { email: 'runner@example.test', password: 'north by north', displayName: 'Runner' };

contract('a new account is free and empty', async ({ connect, clock }) => {
  const { token, user } = await connect(null).signUp({ body: account });
  const api = connect(token);
  expect(user).toMatchObject({
    plan: 'free',
    premiumUntil: null,
    stravaLinked: false,
    createdAt: clock.now,
  });
  expect(await api.getMe()).toEqual(user);
  expect(await api.listCourses()).toEqual({ courses: [] });
  expect(await api.listEvents()).toEqual({ events: [] });
  expect(await api.listMyRuns()).toEqual({ runs: [] });
});

contract('an address ignores case and surrounding spaces', async ({ connect }) => {
  const api = connect(null);
  const { user } = await api.signUp({ body: account });
  const body = { ...account, email: ' Runner@Example.TEST ' };
  expect(await outcome(api.signUp({ body }))).toBe('email_taken');
  expect((await api.signIn({ body })).user.id).toBe(user.id);
});

contract('a wrong password and an unknown address get the same answer', async ({ connect }) => {
  const api = connect(null);
  await api.signUp({ body: account });
  const refusal = { code: 'wrong_password', message: 'Wrong e-mail address or password.' };
  await expect(api.signIn({ body: { ...account, password: 'south' } })).rejects.toMatchObject(
    refusal,
  );
  await expect(api.signIn({ body: { ...account, email: 'a@example.test' } })).rejects.toMatchObject(
    refusal,
  );
});

contract('each faulty field is named', async ({ connect }) => {
  const body = { email: 'nowhere', password: 'short', displayName: 'Runner' };
  await expect(connect(null).signUp({ body })).rejects.toMatchObject({
    code: 'invalid',
    details: {
      fields: { email: 'Enter a valid e-mail address.', password: 'Use at least 8 characters.' },
    },
  });
});

contract('signing out revokes that token and no other', async ({ connect }) => {
  const phone = connect((await connect(null).signUp({ body: account })).token);
  const desk = connect((await connect(null).signIn({ body: account })).token);
  await phone.signOut();
  expect(await outcome(phone.getMe())).toBe('signed_out');
  expect(await outcome(desk.getMe())).toBe('ok');
});

contract('a new name shows in results, and a deleted runner leaves them', async (backend) => {
  const { owner, runner, event, params } = await openEvent(backend);
  await race(runner, event);
  await runner.api.renameMe({ body: { displayName: ' "Night" owl ' } });
  expect((await owner.api.getResults({ params })).results).toMatchObject([
    { displayName: '"Night" owl' },
  ]);

  await runner.api.deleteMe();
  expect(await outcome(runner.api.getMe())).toBe('signed_out');
  expect(await owner.api.getResults({ params })).toEqual({ results: [] });
});

contract('a run uploads and shows after its organiser has left', async (backend) => {
  const { owner, runner, event } = await openEvent(backend);
  const phone = await register(runner, event);
  await owner.api.deleteMe();
  expect(await runner.api.listEvents()).toEqual({ events: [] });
  expect(await runner.api.listMyRuns()).toEqual({ runs: [] });

  const run = await phone.race();
  expect(run).toMatchObject({
    status: 'finished',
    elapsedS: 197,
    rank: null,
    eventId: null,
    course: event.course,
  });
  expect(run.punches).toHaveLength(3);
  expect((await runner.api.listMyRuns()).runs).toMatchObject([
    { eventName: 'Club night', punchCount: 3 },
  ]);
  expect((await runner.api.getTrack(phone)).points).toHaveLength(198);
});

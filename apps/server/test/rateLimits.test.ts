import { expect, test } from 'vitest';
import {
  SIGN_UPS_PER_CLIENT,
  WRONG_PASSWORDS_PER_CLIENT,
  WRONG_PASSWORDS_PER_EMAIL,
} from '../src/account/routes.ts';
import { attemptKey, type AttemptLimit } from '../src/auth/attempts.ts';
import { WRONG_CODES } from '../src/events/joining.ts';
import { follow, openFor, outcome, publish, register } from './support/racing.ts';
import { MINUTE_MS, startServer, type TestServer } from './support/server.ts';

const password = 'north by north';

/** In place of thousands of password hashes. */
async function spend({ db, now }: TestServer, limit: AttemptLimit, who: string, count: number) {
  await db
    .insertInto('attempts')
    .values({ key: attemptKey(limit, who), count, resets_at: now() + limit.periodMs })
    .execute();
}

test('wrong passwords shut one address out for a while, however fast they come', async () => {
  const server = await startServer();
  const [user, other] = [await server.addUser({ password }), await server.addUser({ password })];
  const signIn = (email: string, password: string) =>
    outcome(server.apiFor(null).signIn({ body: { email, password } }));
  const guesses = await Promise.all(Array.from({ length: 15 }, () => signIn(user.email, 'guess')));
  expect(guesses.filter((code) => code === 'wrong_password')).toHaveLength(
    WRONG_PASSWORDS_PER_EMAIL.most,
  );
  expect(await signIn(user.email, password)).toBe('rate_limited');
  expect(await signIn(other.email, password)).toBe('ok');

  server.clock.now += 15 * MINUTE_MS;
  expect(await signIn(user.email, password)).toBe('ok');
});

test('2,000 runners behind one address can all sign up, and mistype once', async () => {
  const server = await startServer();
  await spend(server, SIGN_UPS_PER_CLIENT, '127.0.0.1', 2000);
  await spend(server, WRONG_PASSWORDS_PER_CLIENT, '127.0.0.1', 2000);
  const body = { email: 'last@example.test', password, displayName: 'Last' };
  expect(await outcome(server.apiFor(null).signUp({ body }))).toBe('ok');
  expect(await outcome(server.apiFor(null).signIn({ body }))).toBe('ok');
});

test.each([
  ['0', '127.0.0.1', '192.0.2.1', 429],
  ['1', '192.0.2.1', '192.0.2.1', 429],
  ['1', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
  ['1', '192.0.2.1', '192.0.2.2', 401],
])(
  'behind %s proxies, with %s shut out, a request forwarded for %s gets %i',
  async (proxies, blocked, forwardedFor, status) => {
    const server = await startServer({ env: { TRUST_PROXY: proxies } });
    await spend(server, WRONG_PASSWORDS_PER_CLIENT, blocked, WRONG_PASSWORDS_PER_CLIENT.most);
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/signin',
      headers: { 'x-forwarded-for': forwardedFor },
      payload: { email: 'nobody@example.test', password },
    });
    expect(reply.statusCode).toBe(status);
    expect(reply.headers['retry-after']).toBe(status === 429 ? '900' : undefined);
  },
);

test('wrong codes count for each account, on every route that takes one', async () => {
  const server = await startServer();
  const [guesser, other] = [await server.addUser(), await server.addUser()];
  const event = await publish(other, openFor(1, server.now()));
  const wrong = { ...event, code: '000000' };
  const ways = [
    () => guesser.api.findEventByCode({ params: wrong }),
    () => register(guesser, wrong),
    () => follow(guesser, wrong),
  ];
  for (let guess = 0; guess < WRONG_CODES.most; guess++) {
    expect(await outcome(guesser.api.findEventByCode({ params: event }))).toBe('ok');
    expect(await outcome(ways[guess % 3]!())).toBe('not_found');
  }
  expect(await outcome(register(guesser, event))).toBe('rate_limited');
  expect(await outcome(register(other, event))).toBe('ok');
});

test("one account's flood of requests leaves others at the same address alone", async () => {
  const server = await startServer({ env: { REQUESTS_PER_MINUTE: '2' } });
  const [busy, calm] = [await server.addUser(), await server.addUser()];
  const outcomes = [];
  for (const { api } of [busy, busy, busy, calm]) outcomes.push(await outcome(api.getMe()));
  expect(outcomes).toEqual(['ok', 'ok', 'rate_limited', 'ok']);
});

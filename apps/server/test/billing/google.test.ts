import { expect, test } from 'vitest';
import { outcome } from '../support/racing.ts';
import { DAY_MS, startServer } from '../support/server.ts';
import { startPlayMock } from './playMock.ts';

const lasting = (until: number, productId = 'premium_monthly') => ({
  lineItems: [{ productId, expiryTime: new Date(until).toISOString() }],
});
const inState = (state: string) => ({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

async function googleScene(env = {}) {
  const play = await startPlayMock((): number => server.clock.now);
  const server = await startServer({ env: { ...play.env, ...env } });
  const buyer = await server.addUser();
  const paidUntil = server.clock.now + 30 * DAY_MS;
  const sell = (token: string, changes = {}) =>
    play.subscriptions.set(token, {
      ...inState('ACTIVE'),
      ...lasting(paidUntil),
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.id },
      ...changes,
    });
  const submit = (receipt: string, user = buyer) =>
    user.api.submitReceipt({ body: { store: 'google', receipt } });
  async function notify(about: object, secret = play.env.GOOGLE_PLAY_PUSH_SECRET) {
    const payload = { message: { data: btoa(JSON.stringify(about)) } };
    const url = `/billing/google?secret=${secret}`;
    return (await server.app.inject({ method: 'POST', url, payload })).statusCode;
  }
  const isAcknowledged = (token: string) =>
    play.subscriptions.get(token)!.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
  const until = async () => (await buyer.api.getMe()).premiumUntil;
  return { play, server, paidUntil, sell, submit, notify, isAcknowledged, until };
}

test('only a paid state gives Premium, and only then is the purchase acknowledged', async () => {
  const { paidUntil, sell, submit, isAcknowledged } = await googleScene();
  const paid = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
  const unpaid = ['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'PENDING_PURCHASE_CANCELED'];
  for (const state of [...paid, ...unpaid]) {
    sell('a.token', inState(state));
    const seen = [(await submit('a.token')).premiumUntil, isAcknowledged('a.token')];
    expect(seen, state).toEqual(paid.includes(state) ? [paidUntil, true] : [null, false]);
  }
});

test("a made-up, test, other product's or other account's token grants nothing", async () => {
  const { server, paidUntil, sell, submit, isAcknowledged, until } = await googleScene();
  sell('test', { testPurchase: {} });
  sell('coins', lasting(paidUntil, 'coins'));
  sell('real');
  for (const token of ['made-up', '../tokens/real', 'test', 'coins']) {
    expect(await outcome(submit(token)), token).toBe('bad_receipt');
  }
  expect(await outcome(submit('real', await server.addUser()))).toBe('bad_receipt');
  expect([await until(), isAcknowledged('real')]).toEqual([null, false]);
});

test('a test purchase counts once the operator allows it', async () => {
  const { sell, submit } = await googleScene({ ALLOW_SANDBOX_PURCHASES: 'true' });
  sell('test', { testPurchase: {} });
  expect((await submit('test')).plan).toBe('premium');
});

test('a change of plan stays with its owner, and ends the token that it replaces', async () => {
  const { server, paidUntil, sell, submit } = await googleScene();
  sell('old');
  await submit('old');
  const sooner = paidUntil - DAY_MS;
  sell('new', { ...lasting(sooner), linkedPurchaseToken: 'old', externalAccountIdentifiers: {} });
  expect(await outcome(submit('new', await server.addUser()))).toBe('bad_receipt');
  await submit('new');
  expect((await submit('old')).premiumUntil).toBe(sooner);
});

test('notifications bring a purchase, its renewal and its refund', async () => {
  const { paidUntil, sell, notify, isAcknowledged, until } = await googleScene();
  const about = { subscriptionNotification: { purchaseToken: 'token' } };
  sell('token');
  expect([await notify(about, 'guess'), await until()]).toEqual([403, null]);
  expect([await notify(about), await until()]).toEqual([200, paidUntil]);
  expect(isAcknowledged('token')).toBe(true);

  sell('token', lasting(paidUntil + DAY_MS));
  await notify(about);
  expect(await until()).toBe(paidUntil + DAY_MS);

  sell('token', inState('EXPIRED'));
  await notify({ voidedPurchaseNotification: { purchaseToken: 'token' } });
  expect(await until()).toBeNull();
  expect(await notify({ testNotification: {} })).toBe(200);
  expect(await notify({ subscriptionNotification: { purchaseToken: 'unknown' } })).toBe(200);
});

test.each(['GET', 'POST'] as const)('a failed %s to Play asks for a retry', async (method) => {
  const { play, sell, submit, notify, isAcknowledged } = await googleScene();
  sell('token');
  play.failing = method;
  expect(await outcome(submit('token'))).toBe('upstream');
  expect(await notify({ subscriptionNotification: { purchaseToken: 'token' } })).toBe(502);
  play.failing = null;
  expect([(await submit('token')).plan, isAcknowledged('token')]).toEqual(['premium', true]);
});

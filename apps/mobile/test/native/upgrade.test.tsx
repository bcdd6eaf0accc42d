import { UnreachableError, type Api, type Store } from '@orienteering/core';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { NativeStore, StoreTransaction } from '../../src/services/billing/storeBilling';
import { session } from '../../src/services/session';
import { connectTo } from './support/connect';
import { renderApp, type Stage } from './support/renderApp';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const store = { store: 'apple' };
  return {
    ...expo,
    requireOptionalNativeModule: (name: string) =>
      name === 'StoreBilling' ? store : expo.requireOptionalNativeModule(name),
  };
});

const PAID = { id: '1', receipt: 'signed' };

/** The native module's stand-in, and a server that takes `PAID` as a month of Premium. */
function openStore({ unfinished = [] as StoreTransaction[], stores = ['apple'] as Store[] } = {}) {
  const native: NativeStore = require('expo').requireOptionalNativeModule('StoreBilling');
  const shop = { unfinished, isServerUp: true, announce: () => {}, bought: [] as string[][] };
  Object.assign(native, {
    getPrices: async () => ({ premium_monthly: '£3.99', premium_yearly: '£29.99' }),
    async purchase(...order) {
      shop.bought.push(order);
      shop.unfinished = [PAID];
      return { outcome: 'purchased', ...PAID };
    },
    getUnfinished: async () => shop.unfinished,
    restore: async () => shop.unfinished,
    finish: async (id) => void (shop.unfinished = shop.unfinished.filter((held) => held.id !== id)),
    addListener(_, listener) {
      shop.announce = listener;
      return { remove() {} };
    },
  } satisfies Omit<NativeStore, 'store'>);

  async function arrange({ fake, api, user }: Stage): Promise<void> {
    const overrides: Partial<Api> = {
      getServerInfo: async () => ({ ...(await api.getServerInfo()), stores }),
      async submitReceipt({ body }) {
        if (!shop.isServerUp) throw new UnreachableError();
        const receipt = body.receipt === 'signed' ? `${user.id}:${Date.now() + 2.6e9}` : 'bad';
        return api.submitReceipt({ body: { store: 'local', receipt } });
      },
    };
    connectTo((token) => ({ ...fake.connect(token), ...overrides }));
  }
  return { shop, native, open: (path = 'upgrade') => renderApp({ path, arrange }) };
}

const tap = async (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const plan = () => session.get().user?.plan;

test('buying names the account, finishes the transaction and closes the screen', async () => {
  const { shop, open } = openStore();
  const { user } = await open();
  await tap(/£3.99/, 'radio');
  await tap('Subscribe');

  await screen.findByText('You now have Premium');
  expect(shop.bought).toEqual([['premium_monthly', user.id]]);
  expect([plan(), shop.unfinished]).toEqual(['premium', []]);
  expect(screen.queryByText('Unlimited courses')).toBeNull();
});

test('a purchase that the server missed stays unfinished until it is restored', async () => {
  const { shop, open } = openStore();
  await open();
  shop.isServerUp = false;
  await tap(/£29.99/, 'radio');
  await tap('Subscribe');
  await screen.findByText(/If you have paid/);
  expect([plan(), shop.unfinished]).toEqual(['free', [PAID]]);

  shop.isServerUp = true;
  await tap('Restore purchase');
  await screen.findByText('You now have Premium');
  expect(shop.unfinished).toEqual([]);
});

test('a pending payment gives Premium when it clears', async () => {
  const { shop, native, open } = openStore();
  native.purchase = async () => ({ outcome: 'pending' });
  await open();
  await tap(/£29.99/, 'radio');
  await tap('Subscribe');
  await screen.findByText(/waiting for your payment/);

  shop.unfinished = [PAID];
  await act(async () => shop.announce());
  await waitFor(() => expect(screen.queryByText('Unlimited courses')).toBeNull());
  expect(plan()).toBe('premium');
});

test("launch delivers what is unfinished, past another account's receipt", async () => {
  const foreign = { id: '0', receipt: 'foreign' };
  const { shop, open } = openStore({ unfinished: [foreign, PAID] });
  await open('history');
  await waitFor(() => expect(plan()).toBe('premium'));
  expect(shop.unfinished).toEqual([foreign]);
});

test.each([
  [[], /does not sell Premium/],
  [['google'], /cannot be bought here/],
] as [Store[], RegExp][])('with the stores %j, it says %s', async (stores, message) => {
  await openStore({ stores }).open();
  await screen.findByText(message);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

import { localReceipt } from '@orienteering/core';
import { expect, test } from 'vitest';
import { grantPremium } from '../../src/billing/ledger.ts';
import { readSettings } from '../../src/settings.ts';
import { outcome } from '../support/racing.ts';
import { DAY_MS, startServer } from '../support/server.ts';

test('a local receipt counts only in demo mode, and only for the user that it names', async () => {
  const demo = await startServer({ demo: true });
  const production = await startServer({ beside: demo });
  const [user, other] = [await demo.addUser(), await demo.addUser()];
  const body = localReceipt(user.id, demo.clock.now + DAY_MS);

  expect(await outcome(production.apiFor(user.token).submitReceipt({ body }))).toBe(
    'not_configured',
  );
  expect(await outcome(other.api.submitReceipt({ body }))).toBe('bad_receipt');
  expect((await user.api.getMe()).plan).toBe('free');
  expect((await user.api.submitReceipt({ body })).plan).toBe('premium');
});

test("Premium lasts until the later of a purchase and the operator's grant", async () => {
  const server = await startServer({ demo: true });
  const { id, api } = await server.addUser();
  const inDays = (days: number) => server.clock.now + days * DAY_MS;

  await grantPremium(server, id, inDays(90));
  const user = await api.submitReceipt({ body: localReceipt(id, inDays(30)) });
  expect(user.premiumUntil).toBe(inDays(90));
  await grantPremium(server, id, 0);
  expect((await api.getMe()).premiumUntil).toBe(inDays(30));
});

test('a store that is half set up stops the start, naming what is missing', () => {
  expect(() => readSettings({ APPLE_BUNDLE_ID: 'org.example.app' }, { demo: false })).toThrow(
    /APPLE_ROOT_CERT_FILE/,
  );
});

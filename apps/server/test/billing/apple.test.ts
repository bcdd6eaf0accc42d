import { CompactSign } from 'jose';
import { expect, test } from 'vitest';
import { outcome } from '../support/racing.ts';
import { DAY_MS, startServer, type TestUser } from '../support/server.ts';
import { issueCertificate, type Authority } from './certificates.ts';
import { scratchFile } from './scratchFile.ts';

const root = issueCertificate('Root', { isCa: true });

function chain(authorityFlaws = {}, leafFlaws = {}, top = root): Authority[] {
  const authority = issueCertificate('Authority', {
    ...{ issuer: top, isCa: true, marker: '2a864886f76364060201' },
    ...authorityFlaws,
  });
  const leaf = { issuer: authority, marker: '2a864886f76364060b01', ...leafFlaws };
  return [issueCertificate('Signer', leaf), authority, top];
}

function signed(payload: object, certificates = chain()): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify(payload)))
    .setProtectedHeader({
      alg: 'ES256',
      x5c: certificates.map(({ der }) => der.toString('base64')),
    })
    .sign(certificates[0]!.privateKey);
}

async function appleScene(env = {}) {
  const APPLE_ROOT_CERT_FILE = await scratchFile(root.der);
  const server = await startServer({
    env: { APPLE_BUNDLE_ID: 'org.example.app', APPLE_ROOT_CERT_FILE, ...env },
  });
  const buyer = await server.addUser();
  const paidUntil = server.clock.now + 30 * DAY_MS;
  const transaction = (changes = {}, certificates?: Authority[]) =>
    signed(
      {
        bundleId: 'org.example.app',
        environment: 'Production',
        productId: 'premium_monthly',
        originalTransactionId: '1000',
        transactionId: '1000',
        appAccountToken: buyer.id.toUpperCase(),
        signedDate: server.clock.now,
        expiresDate: paidUntil,
        ...changes,
      },
      certificates,
    );
  const submit = (receipt: string, user: TestUser = buyer) =>
    user.api.submitReceipt({ body: { store: 'apple', receipt } });
  async function notify(data: object, certificates?: Authority[]): Promise<number> {
    const signedPayload = await signed({ signedDate: server.clock.now, data }, certificates);
    const request = { method: 'POST', url: '/billing/apple', payload: { signedPayload } } as const;
    return (await server.app.inject(request)).statusCode;
  }
  const until = async (user = buyer) => (await user.api.getMe()).premiumUntil;
  return { server, buyer, paidUntil, transaction, submit, notify, until };
}

test('a signed transaction gives Premium until it expires, however often it is sent', async () => {
  const { server, paidUntil, transaction, submit } = await appleScene();
  const receipt = await transaction();
  expect(await submit(receipt)).toMatchObject({ plan: 'premium', premiumUntil: paidUntil });
  server.clock.now = paidUntil;
  expect(await submit(receipt)).toMatchObject({ plan: 'free', premiumUntil: paidUntil });
});

test('nothing forged or meant for something else grants anything', async () => {
  const { transaction, submit, until } = await appleScene();
  const [header, , signature] = (await transaction()).split('.');
  const [, longer] = (await transaction({ expiresDate: 9e12 })).split('.');
  const [strayLeaf] = chain();
  const receipts = {
    'no JWS': 'text',
    'a changed payload': `${header}.${longer}.${signature}`,
    'no signature': `${Buffer.from('{"alg":"none"}').toString('base64url')}.${longer}.`,
    'a look-alike root': transaction({}, chain({}, {}, issueCertificate('Root', { isCa: true }))),
    'a leaf of another authority': transaction({}, [strayLeaf!, ...chain().slice(1)]),
    'an authority that is no CA': transaction({}, chain({ isCa: false })),
    'an unmarked authority': transaction({}, chain({ marker: undefined })),
    'an unmarked leaf': transaction({}, chain({}, { marker: undefined })),
    'an expired leaf': transaction({}, chain({}, { lastYear: 2025 })),
    'a short chain': transaction({}, chain().slice(0, 2)),
    'another app': transaction({ bundleId: 'org.example.other' }),
    'another product': transaction({ productId: 'coins' }),
    'the sandbox': transaction({ environment: 'Sandbox' }),
    Xcode: transaction({ environment: 'Xcode' }),
    'an unknown account': transaction({ appAccountToken: crypto.randomUUID() }),
  };
  for (const [flaw, receipt] of Object.entries(receipts)) {
    expect(await outcome(submit(await receipt)), flaw).toBe('bad_receipt');
  }
  expect(await until()).toBeNull();
});

test('a sandbox purchase counts once the operator allows it', async () => {
  const { transaction, submit } = await appleScene({ ALLOW_SANDBOX_PURCHASES: 'true' });
  expect((await submit(await transaction({ environment: 'Sandbox' }))).plan).toBe('premium');
});

test("another account's receipt grants nothing, before or after its buyer sends it", async () => {
  const { server, transaction, submit, until } = await appleScene();
  const other = await server.addUser();
  const receipt = await transaction();
  expect(await outcome(submit(receipt, other))).toBe('bad_receipt');
  await submit(receipt);
  expect(await outcome(submit(receipt, other))).toBe('bad_receipt');
  expect(await until(other)).toBeNull();
});

test('a subscription that names nobody goes to one of those who send it at once', async () => {
  const { server, transaction, submit } = await appleScene();
  const users = await Promise.all(Array.from({ length: 8 }, () => server.addUser()));
  const outcomes = await Promise.all(
    users.map(async ({ id }, index) => {
      const receipt = await transaction({ appAccountToken: undefined, transactionId: id });
      return outcome(submit(receipt, users[index]));
    }),
  );
  expect(outcomes.sort()).toEqual([...Array(7).fill('bad_receipt'), 'ok']);
});

test('notifications renew and refund, and an earlier receipt undoes neither', async () => {
  const { server, paidUntil, transaction, submit, notify, until } = await appleScene();
  const tell = async (changes: object) => {
    server.clock.now += 1000;
    expect(await notify({ signedTransactionInfo: await transaction(changes) })).toBe(200);
  };
  await tell({});
  expect(await until()).toBe(paidUntil);

  const renewal = { transactionId: '1001', expiresDate: paidUntil + 30 * DAY_MS };
  const beforeRefund = await transaction(renewal);
  await tell(renewal);
  await tell({ revocationDate: server.clock.now });
  expect(await until()).toBe(renewal.expiresDate);

  await tell({ ...renewal, revocationDate: server.clock.now });
  expect(await submit(beforeRefund)).toMatchObject({ plan: 'free', premiumUntil: null });
  await tell(renewal);
  expect(await until()).toBe(renewal.expiresDate);
});

test('Premium goes on through a billing grace period, until a refund', async () => {
  const { server, paidUntil, transaction, submit, notify, until } = await appleScene();
  const graceUntil = paidUntil + 16 * DAY_MS;
  async function tell(renewal: object, changes = {}, certificates?: Authority[]) {
    const signedDate = ++server.clock.now;
    const signedRenewalInfo = await signed({ signedDate, ...renewal }, certificates);
    await notify({ signedTransactionInfo: await transaction(changes), signedRenewalInfo });
    return until();
  }
  const grace = { gracePeriodExpiresDate: graceUntil };
  server.clock.now = paidUntil;
  expect(await tell({ gracePeriodExpiresDate: null })).toBe(paidUntil);
  expect(await tell(grace, {}, chain({}, { marker: undefined }))).toBe(paidUntil);
  expect(await tell(grace)).toBe(graceUntil);

  server.clock.now += DAY_MS;
  expect((await submit(await transaction())).plan).toBe('premium');
  expect(await tell(grace, { revocationDate: server.clock.now })).toBeNull();
});

test('one Apple ID that subscribes again from a second account pays for that one', async () => {
  const { server, paidUntil, transaction, submit, until } = await appleScene();
  await submit(await transaction());
  server.clock.now = paidUntil + DAY_MS;
  const second = await server.addUser();
  const expiresDate = server.clock.now + 30 * DAY_MS;
  const again = { transactionId: '1001', appAccountToken: second.id, expiresDate };
  await submit(await transaction(again), second);
  expect([await until(), await until(second)]).toEqual([paidUntil, expiresDate]);
});

test("a forged notification is refused, and Apple's test one is taken", async () => {
  const { transaction, notify, until } = await appleScene();
  const data = { signedTransactionInfo: await transaction() };
  expect(await notify(data, chain({}, {}, issueCertificate('Root', { isCa: true })))).toBe(400);
  expect(await notify({})).toBe(200);
  expect(await until()).toBeNull();
});

test.each([false, true])(
  "a deleted account's subscription moves to a new one as it stands (refunded: %s)",
  async (isRefunded) => {
    const { server, buyer, transaction, submit } = await appleScene();
    const receipt = await transaction();
    await submit(receipt);
    server.clock.now += 1000;
    if (isRefunded) await submit(await transaction({ revocationDate: server.clock.now }));
    await buyer.api.deleteMe();
    const { plan } = await submit(receipt, await server.addUser());
    expect(plan).toBe(isRefunded ? 'free' : 'premium');
  },
);

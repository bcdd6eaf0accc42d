import { expect } from 'vitest';
import { contract, MINUTE_MS, outcome, type Backend } from './backends.ts';

const account = { email: 'runner@example.test', password: 'north by north', displayName: 'Runner' };

async function signedUp({ connect, mailLink }: Backend) {
  const guest = connect(null);
  return {
    guest,
    api: connect((await guest.signUp({ body: account })).token),
    newLink: () => mailLink(account.email),
    redeem: (token: string, api = guest) => api.redeemMagicLink({ body: { token } }),
    signIn: (password = account.password) =>
      outcome(guest.signIn({ body: { ...account, password } })),
  };
}

contract(
  'a link ends after 15 minutes, or when another to that address is used',
  async (backend) => {
    const { newLink, redeem } = await signedUp(backend);
    const old = await newLink();
    backend.clock.now += 15 * MINUTE_MS;
    const outcomes = [];
    for (const token of [old, await newLink(), await newLink()]) {
      outcomes.push(await outcome(redeem(token)));
    }
    expect(outcomes).toEqual(['bad_link', 'ok', 'bad_link']);
  },
);

contract(
  'a new address is asked for a name, and its link stays good',
  async ({ connect, mailLink }) => {
    const guest = connect(null);
    const token = await mailLink(account.email);
    await expect(guest.redeemMagicLink({ body: { token } })).rejects.toMatchObject({
      code: 'invalid',
      details: { fields: { displayName: 'Enter a name.' } },
    });
    const { user } = await guest.redeemMagicLink({ body: { token, displayName: 'Runner' } });
    expect(user).toMatchObject({ email: account.email, displayName: 'Runner', plan: 'free' });
  },
);

for (const [how, expected] of [
  ['signed out', ['signed_out', 'wrong_password']],
  ['as someone else', ['signed_out', 'wrong_password']],
  ['signed in to it', ['ok', 'ok']],
] as const) {
  contract(
    `first proving an address ${how} leaves its token and password: ${expected}`,
    async (backend) => {
      const { guest, api, newLink, redeem, signIn } = await signedUp(backend);
      const other = (await backend.addUser()).api;
      const opener = { 'signed out': guest, 'as someone else': other, 'signed in to it': api }[how];
      await redeem(await newLink(), opener);
      expect([await outcome(api.getMe()), await signIn()]).toEqual(expected);
    },
  );
}

contract(
  'a password can be set only soon after a link, and signs other devices out',
  async (backend) => {
    const { api, newLink, redeem, signIn } = await signedUp(backend);
    const body = { password: 'a new password' };
    await redeem(await newLink(), api);
    const byLink = backend.connect((await redeem(await newLink())).token);
    expect(await outcome(api.setPassword({ body }))).toBe('forbidden');

    await byLink.setPassword({ body });
    expect([await signIn(), await signIn(body.password)]).toEqual(['wrong_password', 'ok']);
    expect(await outcome(api.getMe())).toBe('signed_out');
    backend.clock.now += 16 * MINUTE_MS;
    expect(await outcome(byLink.setPassword({ body }))).toBe('forbidden');
  },
);

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { outcome } from './support/racing.ts';
import { MINUTE_MS, startServer } from './support/server.ts';

const unquote = (mail: string): string => mail.replaceAll('=\r\n', '').replaceAll('=3D', '=');

async function mailScene() {
  const inbox: { to: string[]; body: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      password === 'right' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('nobody') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ to, body: unquote(await text(stream)) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((done) => smtp.close(done)));

  const env = {
    SMTP_URL: `smtp://club:right@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    MAIL_FROM: 'Club <club@example.test>',
    PUBLIC_URL: 'https://club.example',
  };
  const server = await startServer({ env });
  const guest = server.apiFor(null);
  async function tokenFor(email: string): Promise<string> {
    await guest.sendMagicLink({ body: { email } });
    return /token=([\w-]+)/.exec(inbox.at(-1)!.body)![1]!;
  }
  const redeem = (token: string, api = guest) => api.redeemMagicLink({ body: { token } });
  return { server, env, guest, inbox, tokenFor, redeem };
}

test('a link is mailed with the public address, and is neither stored nor printed', async () => {
  const { server, inbox } = await mailScene();
  const printed = vi.spyOn(console, 'log');
  onTestFinished(() => printed.mockRestore());
  await server.app.inject({
    method: 'POST',
    url: '/auth/magic',
    headers: { host: 'elsewhere.example' },
    payload: { email: '  Runner@Example.TEST ' },
  });

  expect(inbox.map(({ to }) => to)).toEqual([['runner@example.test']]);
  const [, token] = /^https:\/\/club\.example\/magic\?token=([\w-]{43})\r$/m.exec(inbox[0]!.body)!;
  const rows = await server.db.selectFrom('magic_links').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(token);
  expect(printed).not.toHaveBeenCalled();
});

test('a member, a newcomer and a missing mailbox get the same reply', async () => {
  const { server, guest } = await mailScene();
  for (const email of [(await server.addUser()).email, 'new@example.test', 'nobody@example.test']) {
    expect(await guest.sendMagicLink({ body: { email } })).toEqual({ ok: true });
  }
});

test('a mail server that refuses us is reported', async () => {
  const { server, env } = await mailScene();
  const SMTP_URL = env.SMTP_URL.replace('right', 'wrong');
  const api = (await startServer({ beside: server, env: { ...env, SMTP_URL } })).apiFor(null);
  expect(await outcome(api.sendMagicLink({ body: { email: 'a@example.test' } }))).toBe('upstream');
});

test('a link survives a GET, and then works once across processes', async () => {
  const { server, guest, tokenFor, redeem } = await mailScene();
  const apis = [guest, (await startServer({ beside: server })).apiFor(null)];
  const token = await tokenFor((await server.addUser()).email);
  await server.app.inject(`/magic?token=${token}`);
  await server.app.inject(`/auth/magic/redeem?token=${token}`);

  const tries = Array.from({ length: 10 }, (_, index) => outcome(redeem(token, apis[index % 2])));
  expect((await Promise.all(tries)).sort()).toEqual([...Array(9).fill('bad_link'), 'ok']);
});

test('a mailbox gets five links in a quarter of an hour', async () => {
  const { server, inbox, tokenFor } = await mailScene();
  for (let count = 0; count < 5; count++) await tokenFor('a@example.test');
  expect(await outcome(tokenFor('A@example.test'))).toBe('rate_limited');
  await tokenFor('b@example.test');
  server.clock.now += 15 * MINUTE_MS;
  await tokenFor('a@example.test');
  expect(inbox).toHaveLength(7);
});

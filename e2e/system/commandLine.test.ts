import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { localReceipt } from '@orienteering/core';
import { ORIGIN, squareDraft } from '@orienteering/core/testing';
import { expect, test } from 'vitest';
import { freePort } from '../../apps/server/src/freePort.ts';
import { connectLive, eventually, followLive } from '../../apps/server/test/support/liveClient.ts';
import { enter, signUp } from '../support/clients.ts';
import { createInstallation } from './support/installation.ts';

test('--help lists the commands, and a wrong command fails with the same list', async () => {
  const { run } = await createInstallation();
  const help = await run(['--help']);
  expect(help).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/backup FILE[^]*grant-premium/),
  });
  for (const wrong of [['backup'], ['--port', '8080']]) {
    expect(await run(wrong)).toEqual({ code: 1, stdout: '', stderr: help.stdout });
  }
});

test('a bad setting, a busy port and a dead database each stop it with one clear line', async () => {
  const { env, launch, run } = await createInstallation();
  await launch();
  const failure = (line: RegExp) => ({ code: 1, stderr: expect.stringMatching(line) });

  expect(await run([], { PORT: 'eighty' })).toMatchObject(failure(/^PORT: .+\n$/));
  expect(await run([])).toMatchObject(failure(new RegExp(`^Port ${env.PORT} is in use.+\n$`)));
  const dead = await run([], {
    DATABASE_URL: `postgres://club:hunter2@127.0.0.1:${await freePort()}/race`,
  });
  expect(dead).toMatchObject(failure(/^Cannot use the database in DATABASE_URL: .+\n$/));
  expect(dead.stderr).not.toContain('hunter2');
});

test('without --demo there is no demo event, local billing or printed link', async () => {
  const server = await (await createInstallation()).launch();
  const { api, id, email } = await signUp(server.url);
  const refusal = { code: 'not_configured' };

  expect(await api.getServerInfo()).toMatchObject({ demo: null, stores: [], magicLinks: false });
  await expect(
    api.submitReceipt({ body: localReceipt(id, Date.now() + 60_000) }),
  ).rejects.toMatchObject(refusal);
  await expect(api.sendMagicLink({ body: { email } })).rejects.toMatchObject(refusal);
  expect(server.output()).not.toMatch(/link|demo/i);
});

test('grant-premium gives a member Premium while the server runs, and takes it back', async () => {
  const { launch, run } = await createInstallation();
  const { api, email } = await signUp((await launch()).url);

  expect((await run(['grant-premium', email.toUpperCase(), '30'])).code).toBe(0);
  const { plan, premiumUntil } = await api.getMe();
  expect([plan, Math.round((premiumUntil! - Date.now()) / 86_400_000)]).toEqual(['premium', 30]);
  await run(['grant-premium', email, '0']);
  expect((await api.getMe()).plan).toBe('free');
  expect((await run(['grant-premium', 'nobody@example.test', '30'])).stderr).toMatch(/^No account/);
  expect((await run(['grant-premium', email, 'soon'])).stderr).toMatch(/^DAYS/);
});

test('a command aimed at the wrong folder makes no database there', async () => {
  const { env, run } = await createInstallation({ DATABASE_URL: '' });
  const { stderr } = await run(['backup', join(env.DATA_DIR, 'backup')]);
  expect(stderr).toMatch(/^There is no database in .+ Set DATA_DIR/);
  expect(await readdir(env.DATA_DIR)).toEqual([]);
});

test('only its owner can read the database or a backup', async () => {
  const { env, launch, run } = await createInstallation({ DATABASE_URL: '' });
  await launch();
  await run(['backup', join(env.DATA_DIR, 'backup')]);
  const { stderr } = await run(['backup', join(env.DATA_DIR, 'missing/backup')]);
  expect(stderr).toMatch(/^Cannot write in the folder .+missing /);

  for (const name of ['backup', 'orienteering.sqlite', 'orienteering.sqlite-wal']) {
    expect((await stat(join(env.DATA_DIR, name))).mode & 0o777).toBe(0o600);
  }
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'two processes start together and share a live event',
  async () => {
    const { launch, run } = await createInstallation();
    const [first, second] = await Promise.all([
      launch(),
      launch({ PORT: String(await freePort()) }),
    ]);
    const [owner, runner] = [await signUp(first.url), await signUp(second.url)];
    await run(['grant-premium', owner.email, '1']);
    const { id: courseId } = await owner.api.createCourse({ body: squareDraft() });
    const at = Date.now();
    const event = await owner.api.publishEvent({
      body: { courseId, name: 'Relay', opensAt: at, closesAt: at + 3_600_000, liveEnabled: true },
    });
    const position = {
      type: 'position' as const,
      participantId: await enter(runner, event),
      ...ORIGIN,
      at,
      lastSeq: 0,
    };
    const follower = await followLive(first.url, owner.token, event.id);
    (await connectLive(second.url, runner.token)).send(position);

    await eventually(() => expect(follower.positions()).toEqual([position]));
  },
);

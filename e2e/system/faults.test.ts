import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LIMITS } from '@orienteering/core';
import { openAround, publish, squareRun } from '@orienteering/core/testing';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFileIn } from '../../apps/server/src/db/open.ts';
import { connectLive, eventually } from '../../apps/server/test/support/liveClient.ts';
import { apiAt, enter, signUp, uploadRun } from '../support/clients.ts';
import { createCluster } from '../support/postgres.ts';
import { startBusyPhone, type BusyPhone } from './support/busyPhone.ts';
import { createInstallation, type Installation } from './support/installation.ts';

const PHONES = 6;
const KILLS = 30;
const LONG = { timeout: 300_000 };

async function startRace(url: string) {
  const event = await publish(await signUp(url), openAround(Date.now()));
  const phones = await Promise.all(
    Array.from({ length: PHONES }, () => startBusyPhone(url, event)),
  );
  return { event, phones };
}

const total = (phones: BusyPhone[], outcome: keyof BusyPhone['uploads']) =>
  phones.reduce((sum, { uploads }) => sum + uploads[outcome], 0);

async function waitForMore(
  phones: BusyPhone[],
  outcome: keyof BusyPhone['uploads'],
): Promise<void> {
  const wanted = total(phones, outcome) + PHONES;
  await eventually(() => expect(total(phones, outcome)).toBeGreaterThanOrEqual(wanted));
}

/** An outbox forgets what has been acknowledged, so a lost upload would leave a hole for good. */
async function expectNothingLost(installation: Installation, phones: BusyPhone[]): Promise<void> {
  const recordings = await Promise.all(phones.map((phone) => phone.finish()));
  for (const [index, { api, runId }] of phones.entries()) {
    expect(await installation.storedFixes(runId)).toEqual(recordings[index]);
    expect(await api.getRun({ params: { id: runId } })).toMatchObject({
      status: 'finished',
      provisional: false,
    });
  }
}

test(
  `${KILLS} kills during uploads lose nothing, and the phones recover unaided`,
  LONG,
  async () => {
    const installation = await createInstallation();
    let server = await installation.launch();
    const { phones } = await startRace(server.url);
    for (let kill = 0; kill < KILLS; kill++) {
      await waitForMore(phones, 'acknowledged');
      await server.stop('SIGKILL');
      server = await installation.launch();
    }

    expect(total(phones, 'failed')).toBeGreaterThanOrEqual(KILLS);
    await expectNothingLost(installation, phones);
  },
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'the server rides out a restart and a crash of PostgreSQL under load',
  LONG,
  async () => {
    const cluster = await createCluster();
    onTestFinished(cluster.remove);
    const installation = await createInstallation({ DATABASE_URL: cluster.url });
    const server = await installation.launch();
    const { phones } = await startRace(server.url);
    for (const mode of ['fast', 'immediate'] as const) {
      await waitForMore(phones, 'acknowledged');
      await cluster.stop(mode);
      await waitForMore(phones, 'failed');
      await expect(apiAt(server.url).getHealth()).rejects.toMatchObject({ code: 'unavailable' });
      await cluster.start();
    }

    await expectNothingLost(installation, phones);
    expect(await server.stop()).toBe(0);
  },
);

test('a backup taken during uploads restores whole', LONG, async () => {
  const original = await createInstallation();
  const server = await original.launch();
  const { event, phones } = await startRace(server.url);
  const finisher = await signUp(server.url);
  const params = { id: await enter(finisher, event) };
  await uploadRun(finisher, params.id, squareRun());
  await waitForMore(phones, 'acknowledged');
  const acknowledged = phones.map(({ uploads }) => uploads.acknowledged);

  const file = join(original.env.DATA_DIR, 'backup');
  expect(await original.run(['backup', file])).toMatchObject({ code: 0, stderr: '' });
  expect((await stat(file)).mode & 0o077).toBe(0);
  expect((await original.run(['backup', file])).stderr).toMatch(/already exists/);

  const restored = await createInstallation();
  const { DATABASE_URL, DATA_DIR } = restored.env;
  if (DATABASE_URL)
    await promisify(execFile)('pg_restore', ['--no-owner', '--dbname', DATABASE_URL, file]);
  else await copyFile(file, sqliteFileIn(DATA_DIR));
  const api = apiAt((await restored.launch()).url, finisher.token);

  expect(await api.getRun({ params })).toEqual(await finisher.api.getRun({ params }));
  for (const [index, phone] of phones.entries()) {
    const [recorded, kept] = [await phone.finish(), await restored.storedFixes(phone.runId)];
    expect(kept.length).toBeGreaterThanOrEqual(acknowledged[index]! * LIMITS.pointsPerChunk);
    expect(kept).toEqual(recorded.slice(0, kept.length));
  }
});

test('SIGTERM lets an upload under way finish, closes live sockets and exits cleanly', async () => {
  const installation = await createInstallation();
  const server = await installation.launch();
  const runner = await signUp(server.url);
  const id = await enter(runner, await publish(runner, openAround(Date.now())));
  await runner.api.startRun({
    params: { id },
    body: { recordingId: 'phone', startedAt: Date.now() },
  });
  const live = await connectLive(server.url, runner.token);
  const upload = request(`${server.url}/participants/${id}/track`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${runner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const exitCode = server.stop('SIGTERM');
  await live.closed;
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
  const points = squareRun().slice(0, LIMITS.pointsPerChunk);
  const [response] = await once(
    upload.end(JSON.stringify({ recordingId: 'phone', index: 0, points })),
    'response',
  );

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  expect(await installation.storedFixes(id)).toEqual(points);
});

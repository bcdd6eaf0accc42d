import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { squareRun } from '@orienteering/core/testing';
import { expect, it, onTestFinished } from 'vitest';
import { Phone } from '../support/phone';

function copyOfRelease(release) {
  const folder = mkdtempSync(join(tmpdir(), 'phone-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'races.db');
  copyFileSync(new URL(`../fixtures/${release}.sqlite`, import.meta.url), path);
  return path;
}

it('opens the database of 1.0.0 whole: its race goes on and its queue is sent', async () => {
  const sent = [];
  const api = new Proxy(
    {},
    {
      get:
        (_, name) =>
        async ({ params }) =>
          sent.push([params.id, name]),
    },
  );
  const phone = new Phone({ path: copyOfRelease('1.0.0'), apiOf: () => api as never });
  await phone.run(squareRun().slice(90));
  await phone.engine.outbox.wake();

  const done = { status: 'finished', elapsedS: 197, punchCount: 3, sync: 'synced' };
  expect(phone.engine.localRuns.get()).toMatchObject([done, done]);
  expect(sent.filter(([id]) => id === 'finished')).toHaveLength(9);
  const { evidence } = await phone.engine.localRuns.read('interrupted');
  expect(evidence.fixes).toEqual(squareRun().slice(0, 198));
  expect(evidence.actions).toMatchObject([{ kind: 'scan', atMs: 89_000 }]);
  phone.close();
});

it('leaves a database from a newer release alone, and says why', async () => {
  const phone = new Phone();
  phone.sql.native.pragma('user_version = 999');
  await phone.engine.recorder.restore();
  expect(phone.engine.recorder.get().unavailableBecause).toBe('newerRelease');
});

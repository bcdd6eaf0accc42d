import { UnreachableError } from '@orienteering/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeServer } from '../../../apps/mobile/src/services/api/fake/index.ts';

function signedIn() {
  const fake = createFakeServer();
  return { switches: fake.switches, api: fake.connect(fake.addUser({ name: 'Before' }).token) };
}

test('offline, a call fails and changes nothing', async () => {
  const { switches, api } = signedIn();
  switches.offline = true;
  await expect(api.renameMe({ body: { displayName: 'After' } })).rejects.toThrow(UnreachableError);
  switches.offline = false;
  expect((await api.getMe()).displayName).toBe('Before');
});

test.each([
  [401, 'signed_out'],
  [403, 'premium_required'],
] as const)('a switch refuses with %i, but not on public routes', async (status, code) => {
  const { switches, api } = signedIn();
  switches.refuseWith = status;
  await expect(api.getMe()).rejects.toMatchObject({ status, code });
  expect(await api.getHealth()).toEqual({ ok: true });
});

test('latency holds an answer back', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const { switches, api } = signedIn();
  const answered = vi.fn();
  switches.latencyMs = 300;
  void api.getMe().then(answered);
  await vi.advanceTimersByTimeAsync(299);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledOnce();
});

import { ApiError, type Api } from '@orienteering/core';
import { openAround, publish, squareRun } from '@orienteering/core/testing';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createAccountApi } from '../../apps/mobile/src/services/api/accountApi.ts';
import { createHttpApi } from '../../apps/mobile/src/services/api/httpApi.ts';
import { createSession } from '../../apps/mobile/src/services/session/createSession.ts';
import { Phone } from '../../apps/mobile/test/support/phone.ts';
import { fetchFrom, startServer } from '../../apps/server/test/support/server.ts';
import { enter } from '../support/clients.ts';

const refusal = ({ status, code, message }: ApiError) =>
  Response.json({ error: { code, message } }, { status });

/** A runner who has just finished the square with no network. */
async function finishedOffline() {
  const server = await startServer();
  const event = await publish(await server.addUser(), openAround(server.clock.now));
  const runner = await server.addUser();
  const id = await enter(runner, event);

  const keychain = { secret: null as string | null, locked: false };
  const session = createSession(
    {
      read: () =>
        keychain.locked ? Promise.reject(new Error()) : Promise.resolve(keychain.secret),
      write: async (secret) => void (keychain.secret = secret),
      clear: async () => void (keychain.secret = null),
    },
    { read: () => undefined, write: () => true, remove() {}, clear() {} },
  );
  await session.begin({ token: runner.token, user: runner });

  const network = {
    sent: [] as string[],
    intercept: (() => Response.error()) as (body: string) => Response | undefined,
  };
  const send: typeof fetch = async (url, init) => {
    const intercepted = network.intercept(String(init!.body));
    if (!intercepted) network.sent.push(String(url).split('/').at(-1)!);
    return intercepted ?? fetchFrom(server.app)(url, init);
  };
  const connect = (token: string | null): Api => createHttpApi({ baseUrl: '', token, fetch: send });
  const phone = new Phone({
    userId: runner.id,
    now: server.clock.now,
    apiOf: (userId) => createAccountApi(connect, session, () => userId),
  });
  onTestFinished(() => phone.close());
  await phone.start({ id, course: event.course });
  await phone.run(squareRun());
  await phone.engine.outbox.nudge();

  async function syncThrough(intercept: typeof network.intercept = () => undefined) {
    network.intercept = intercept;
    await phone.engine.outbox.wake();
    return (await phone.latestRun()).sync;
  }
  const onServer = () => runner.api.getRun({ params: { id } });
  return { server, runner, id, phone, session, keychain, network, syncThrough, onServer };
}

const FINAL = { status: 'finished', elapsedS: 197, provisional: false, rank: 1 };

describe('the outbox', () => {
  it('sends punches and the finish ahead of the track, with its last partial chunk', async () => {
    const { network, syncThrough, onServer } = await finishedOffline();
    expect(await syncThrough()).toBe('synced');
    expect(network.sent.join(' ')).toBe(
      'start punches punches punches finish track track track track',
    );
    expect(await onServer()).toMatchObject(FINAL);
  });

  it('clears nothing for a login page that answers 200', async () => {
    const { network, syncThrough, onServer } = await finishedOffline();
    expect(await syncThrough(() => new Response('<h1>Log in to Wi-Fi</h1>'))).toBe('pending');
    expect(await syncThrough(() => Response.json({ status: 'ok' }))).toBe('pending');
    expect(await syncThrough()).toBe('synced');
    expect(network.sent).toHaveLength(9);
    expect(await onServer()).toMatchObject(FINAL);
  });

  it('sets aside a chunk that is refused for good, and syncs the rest', async () => {
    const { id, phone, network, syncThrough, onServer } = await finishedOffline();
    const refuseSecondChunk = (body: string) =>
      body.includes('"index":1') ? refusal(new ApiError('invalid', 'Bad chunk.')) : undefined;
    expect(await syncThrough(refuseSecondChunk)).toBe('partial');
    expect((await phone.latestRun()).refusal).toEqual({ code: 'invalid', message: 'Bad chunk.' });
    expect(await onServer()).toMatchObject({ elapsedS: 197, provisional: true });

    network.intercept = () => undefined;
    await phone.engine.outbox.retry(id);
    expect(await onServer()).toMatchObject(FINAL);
  });

  it('signs nobody out when a locked phone withholds the token', async () => {
    const { session, keychain, syncThrough } = await finishedOffline();
    keychain.locked = true;
    expect(await syncThrough()).toBe('pending');
    expect(session.get().expired).toBe(false);
    keychain.locked = false;
    expect(await syncThrough()).toBe('synced');
  });

  it('keeps the queue through a 401, for the same user only', async () => {
    const { server, runner, phone, session, network, syncThrough } = await finishedOffline();
    expect(await syncThrough(() => refusal(new ApiError('signed_out', 'Sign in.')))).toBe(
      'pending',
    );
    expect(session.get().expired).toBe(true);

    const signIn = (user: typeof runner) => {
      phone.userId = user.id;
      return session.begin({ token: user.token, user });
    };
    await signIn(await server.addUser());
    expect(await syncThrough()).toBe('pending');
    expect(network.sent).toEqual([]);
    await signIn(runner);
    expect(await syncThrough()).toBe('synced');
  });

  it('keeps its copy and says why when another phone started the run first', async () => {
    const { server, runner, id, phone, syncThrough } = await finishedOffline();
    const body = { recordingId: 'other-phone', startedAt: server.clock.now };
    await runner.api.startRun({ params: { id }, body });
    expect(await syncThrough()).toBe('refused');
    expect(await phone.latestRun()).toMatchObject({
      elapsedS: 197,
      refusal: { code: 'started_elsewhere' },
    });
  });
});

import { liveClientMessageSchema, type LiveClientMessage } from '@orienteering/core';
import { describe, expect, test } from 'vitest';
import { eventually } from '../support/liveClient.ts';
import { DAY_MS, type TestUser } from '../support/server.ts';
import { liveScene, type LiveScene } from './scene.ts';

const WHO = ['signedOut', 'stranger', 'follower', 'runner', 'freeFollower', 'owner'] as const;

/** What each message earns, in the order of WHO. The position is of the runner's run. */
const ANSWERS: Record<LiveClientMessage['type'], string[]> = {
  authenticate: ['signed_out', 'ready', 'ready', 'ready', 'ready', 'ready'],
  subscribe: [
    'signed_out',
    'not_found',
    'subscribed',
    'premium_required',
    'premium_required',
    'subscribed',
  ],
  position: ['signed_out', 'not_found', 'not_found', 'shown', 'not_found', 'not_found'],
};

async function userWhoIs(who: (typeof WHO)[number], scene: LiveScene): Promise<TestUser> {
  if (who === 'runner' || who === 'owner' || who === 'follower') return scene[who];
  const user = await scene.server.addUser({ premium: who !== 'freeFollower' });
  if (who !== 'stranger') await user.api.follow(scene.entry);
  if (who === 'signedOut') await user.api.signOut();
  return user;
}

async function answerTo(type: LiveClientMessage['type'], user: TestUser, scene: LiveScene) {
  const client = await scene.connect(user);
  if (type === 'authenticate') return client.answer('ready', 'refused');
  if (type === 'subscribe') {
    client.send({ type, eventId: scene.event.id });
    return client.answer('subscribed', 'refused');
  }
  const watcher = await scene.follow(scene.owner);
  const lastSeq = Number(user.displayName.replace(/\D/g, ''));
  client.send(scene.position({ lastSeq }));
  return eventually(() => {
    if (watcher.positions().some((position) => position.lastSeq === lastSeq)) return 'shown';
    expect(client.messages.at(-1)?.type).toBe('refused');
    return client.answer('refused');
  });
}

const MESSAGE_TYPES = liveClientMessageSchema.options.map(({ shape }) => shape.type.value);

test.each(MESSAGE_TYPES)('each kind of user gets the right answer to %s', async (type) => {
  const scene = await liveScene();
  const answers: string[] = [];
  for (const who of WHO) answers.push(await answerTo(type, await userWhoIs(who, scene), scene));
  expect(answers).toEqual(ANSWERS[type]);
});

test('a socket that has shown no token can neither follow nor send', async () => {
  const { connect, event, position } = await liveScene();
  for (const message of [{ type: 'subscribe' as const, eventId: event.id }, position()]) {
    const client = await connect();
    client.send(message);
    expect(await client.answer('refused')).toBe('signed_out');
  }
});

type Change = [what: string, code: string, make: (scene: LiveScene) => Promise<unknown>];

const removal = ({ owner, event }: LiveScene, { id: userId }: TestUser) =>
  owner.api.removeEventPerson({ params: { id: event.id, userId } });

describe('a follower gets no further position', () => {
  test.each<Change>([
    ['signing out', 'signed_out', ({ follower }) => follower.api.signOut()],
    ['being removed', 'not_found', (scene) => removal(scene, scene.follower)],
    ['Premium lapses', 'premium_required', async ({ server }) => (server.clock.now += 31 * DAY_MS)],
    [
      'starting their own race',
      'own_race_on',
      async ({ follower, register, start }) => start(follower, await register(follower)),
    ],
  ])('after %s', async (_, code, change) => {
    const scene = await liveScene();
    const follower = await scene.follow(scene.follower);
    await change(scene);
    (await scene.connect(scene.runner)).send(scene.position());

    expect(await follower.answer('refused')).toBe(code);
    await follower.closed;
    expect(follower.positions()).toEqual([]);
  });
});

describe('a runner can send no further position', () => {
  test.each<Change>([
    ['signing out', 'signed_out', ({ runner }) => runner.api.signOut()],
    ['being removed', 'not_found', (scene) => removal(scene, scene.runner)],
    ['live tracking is turned off', 'forbidden', ({ turnLiveOff }) => turnLiveOff()],
    ['their race ends', 'forbidden', ({ quit, runner, runId }) => quit(runner, runId)],
  ])('after %s', async (_, code, change) => {
    const scene = await liveScene();
    const runner = await scene.connect(scene.runner);
    await change(scene);
    runner.send(scene.position());

    expect(await runner.answer('refused')).toBe(code);
    expect(await scene.server.db.selectFrom('live_positions').selectAll().execute()).toEqual([]);
  });
});

test('a runner follows the others once their own race has ended, and only while live is on', async () => {
  const { follower, event, register, start, quit, connect, turnLiveOff } = await liveScene();
  const subscribe = async () => {
    const client = await connect(follower);
    client.send({ type: 'subscribe', eventId: event.id });
    return client.answer('subscribed', 'refused');
  };
  const runId = await register(follower);
  await start(follower, runId);
  expect(await subscribe()).toBe('own_race_on');
  await quit(follower, runId);
  expect(await subscribe()).toBe('subscribed');
  await turnLiveOff();
  expect(await subscribe()).toBe('forbidden');
});

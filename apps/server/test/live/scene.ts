import type { LivePosition } from '@orienteering/core';
import { openFor, ORIGIN, publish } from '@orienteering/core/testing';
import { connectLive, followLive } from '../support/liveClient.ts';
import { startServer, type TestUser } from '../support/server.ts';

/** A live event with a premium owner, a free runner out on the course and a premium follower. */
export async function liveScene() {
  const server = await startServer();
  const address = await server.listen();
  const owner = await server.addUser({ premium: true });
  const { now } = server.clock;
  const settings = { ...openFor(60 * 24, now), liveEnabled: true };
  const event = await publish(owner, settings);
  const entry = { params: { id: event.id }, body: { code: event.code } };

  const register = async (user: TestUser) => (await user.api.register(entry)).myRun!.id;
  const start = (user: TestUser, id: string) =>
    user.api.startRun({ params: { id }, body: { recordingId: 'phone', startedAt: now } });
  const quit = (user: TestUser, id: string) =>
    user.api.quitRun({
      params: { id },
      body: { recordingId: 'phone', endedAtMs: 1000, finishMs: null, chunkCount: 0, actions: [] },
    });

  const runner = await server.addUser();
  const runId = await register(runner);
  await start(runner, runId);
  const follower = await server.addUser({ premium: true });
  await follower.api.follow(entry);

  return {
    ...{ server, address, owner, event, entry, runner, runId, follower },
    ...{ settings, register, start, quit },
    turnLiveOff: () =>
      owner.api.updateEvent({ params: entry.params, body: { ...settings, liveEnabled: false } }),
    connect: (user?: TestUser) => connectLive(address, user?.token),
    follow: (user: TestUser) => followLive(address, user.token, event.id),
    position: (overrides: Partial<LivePosition> = {}) => ({
      type: 'position' as const,
      participantId: runId,
      ...ORIGIN,
      at: server.clock.now,
      lastSeq: 0,
      ...overrides,
    }),
  };
}

export type LiveScene = Awaited<ReturnType<typeof liveScene>>;

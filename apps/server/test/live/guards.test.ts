import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LIVE_HEARTBEAT_MS } from '@orienteering/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { MOST_MESSAGES, MOST_SOCKETS_PER_ACCOUNT } from '../../src/live/connection.ts';
import { MOST_UNSENT_BYTES, sendFrame } from '../../src/live/peer.ts';
import { MOST_FRAME_BYTES } from '../../src/live/routes.ts';
import { eventually } from '../support/liveClient.ts';
import { liveScene } from './scene.ts';

const MESSAGE_TOO_BIG = 1009;

test('a malformed or oversized frame closes its own socket and no other', async () => {
  const { runner, follower, connect, follow, position } = await liveScene();
  const watcher = await follow(follower);
  const frames = [
    '{',
    'null',
    '{"type":"other"}',
    Buffer.of(0xff),
    JSON.stringify(position({ lat: 91 })),
  ];
  for (const frame of frames) {
    const client = await connect(runner);
    client.socket.send(frame);
    expect(await client.answer('refused')).toBe('invalid');
  }
  const wordy = await connect(runner);
  wordy.socket.send(' '.repeat(MOST_FRAME_BYTES + 1));
  expect(await wordy.closed).toBe(MESSAGE_TOO_BIG);

  (await connect(runner)).send(position());
  await eventually(() => expect(watcher.positions()).toEqual([position()]));
});

test('a flood of messages or of sockets is refused', async () => {
  const { runner, follower, connect, position } = await liveScene();
  const phone = await connect(runner);
  for (let count = 0; count < MOST_MESSAGES; count++) phone.send(position());
  expect(await phone.answer('refused')).toBe('rate_limited');

  const first = await connect(follower);
  for (let count = 1; count < MOST_SOCKETS_PER_ACCOUNT; count++) await connect(follower);
  const oneMore = async () => (await connect(follower)).answer('ready', 'refused');
  expect(await oneMore()).toBe('rate_limited');
  first.socket.close();
  await expect.poll(oneMore, { timeout: 30_000 }).toBe('ready');
});

test('heartbeats drop silent and tokenless sockets, and recheck followers of a quiet event', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const { server, runner, follower, connect, follow, turnLiveOff } = await liveScene();
  const [healthy, silent, tokenless] = [
    await connect(runner),
    await connect(runner),
    await connect(),
  ];
  const watcher = await follow(follower);
  silent.socket.pause();
  await turnLiveOff();
  const beat = async () => {
    const heartbeat = once(healthy.socket, 'message');
    vi.advanceTimersByTime(LIVE_HEARTBEAT_MS);
    expect(String((await heartbeat)[0])).toBe('[]');
    // Once this is answered, the server has read the answer to its own ping.
    healthy.socket.ping();
    await once(healthy.socket, 'pong');
  };

  await beat();
  expect(await watcher.answer('refused')).toBe('forbidden');
  await beat();
  await tokenless.closed;
  silent.socket.resume();
  await silent.closed;
  expect(healthy.socket.readyState).toBe(WebSocket.OPEN);

  await server.app.close();
  await healthy.closed;
});

test('a follower that stops reading is dropped before its backlog grows past the cap', async () => {
  const listener = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const reader = new WebSocket(`ws://127.0.0.1:${(listener.address() as AddressInfo).port}`);
  onTestFinished(() => reader.terminate());
  const [[socket]] = await Promise.all([once(listener, 'connection'), once(reader, 'open')]);
  reader.pause();

  const frame = Buffer.alloc(100_000, ' ');
  let backlog = 0;
  for (let sent = 0; sent < 1000 && socket.readyState === WebSocket.OPEN; sent++) {
    backlog = socket.bufferedAmount;
    sendFrame(socket, frame);
  }
  expect(socket.readyState).not.toBe(WebSocket.OPEN);
  expect(backlog).toBeLessThan(MOST_UNSENT_BYTES + 2 * frame.length);
});

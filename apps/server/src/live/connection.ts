import { ApiError, liveClientMessageSchema, signedOut } from '@orienteering/core';
import type { LiveClientMessage } from '@orienteering/core';
import type { RawData, WebSocket } from 'ws';
import { findCaller } from '../auth/tokens.ts';
import type { Context } from '../context.ts';
import type { LiveHub } from './hub.ts';
import { encodeFrame, refuse, sendFrame, type Peer } from './peer.ts';

export const MOST_SOCKETS_PER_ACCOUNT = 16;
/** Between two heartbeats. A runner sends four, and a backlog after a spell out of coverage. */
export const MOST_MESSAGES = 1000;

const READY = encodeFrame([{ type: 'ready' }]);
const HEARTBEAT = encodeFrame([]);

export interface LiveServices {
  context: Context;
  hub: LiveHub;
  socketCounts: Map<string, number>;
}

function readMessage(data: RawData): LiveClientMessage {
  try {
    return liveClientMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    throw new ApiError('invalid', 'The message is malformed.');
  }
}

/** Serves one socket. The function that it gives back is to be called at each heartbeat. */
export function serveSocket(
  socket: WebSocket,
  { context, hub, socketCounts }: LiveServices,
): () => void {
  let peer: Peer | undefined;
  let tokenShown = false;
  let messageCount = 0;
  let alive = true;
  const isOpen = (): boolean => socket.readyState === socket.OPEN;

  async function authenticate(token: string): Promise<void> {
    if (tokenShown) throw new ApiError('invalid', 'A socket takes one token.');
    tokenShown = true;
    const caller = await findCaller(context, token);
    if (!caller) throw signedOut();
    if (!isOpen()) return;
    const count = socketCounts.get(caller.id) ?? 0;
    if (count >= MOST_SOCKETS_PER_ACCOUNT) {
      throw new ApiError('rate_limited', `An account may hold ${count} live connections at once.`);
    }
    socketCounts.set(caller.id, count + 1);
    peer = { socket, tokenHash: caller.token.hash };
    socket.once('close', () => {
      hub.unfollow(peer!);
      const left = socketCounts.get(caller.id)! - 1;
      if (left > 0) socketCounts.set(caller.id, left);
      else socketCounts.delete(caller.id);
    });
    sendFrame(socket, READY);
  }

  function receive(data: RawData): void {
    if (++messageCount > MOST_MESSAGES) throw new ApiError('rate_limited', 'Too many messages.');
    const message = readMessage(data);
    if (message.type === 'authenticate') {
      authenticate(message.token).catch((refusal) => refuse(socket, refusal));
    } else if (!peer) throw signedOut();
    else if (message.type === 'subscribe') hub.follow(peer, message.eventId);
    else hub.report(peer, message);
  }

  socket.on('message', (data) => {
    try {
      if (isOpen()) receive(data);
    } catch (refusal) {
      refuse(socket, refusal);
    }
  });
  // Only a signed-in socket can keep itself alive.
  socket.on('pong', () => (alive = peer !== undefined));
  // ws has already closed a socket that broke the protocol or the cap on frames.
  socket.on('error', () => {});

  return () => {
    if (!alive) return socket.terminate();
    alive = false;
    messageCount = 0;
    socket.ping();
    sendFrame(socket, HEARTBEAT);
  };
}

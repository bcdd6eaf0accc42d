import { ApiError, type LiveServerMessage } from '@orienteering/core';
import type { WebSocket } from 'ws';

/** About half a minute of a 2,000-runner event. */
export const MOST_UNSENT_BYTES = 2 * 2 ** 20;

const POLICY_VIOLATION = 1008;

/** A socket that has shown a valid token. */
export interface Peer {
  socket: WebSocket;
  tokenHash: string;
}

export function encodeFrame(messages: LiveServerMessage[]): Buffer {
  return Buffer.from(JSON.stringify(messages));
}

/** A reader that has fallen far behind is cut off, and gets current positions when it is back. */
export function sendFrame(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export function refuse(socket: WebSocket, cause: unknown): void {
  const { code, message, details } =
    cause instanceof ApiError ? cause : new ApiError('unavailable', 'The server is busy.');
  sendFrame(socket, encodeFrame([{ type: 'refused', error: { code, message, ...details } }]));
  socket.close(POLICY_VIOLATION);
}

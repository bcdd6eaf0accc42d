import { once } from 'node:events';
import { LIVE_SOCKET_PATH, liveBatchSchema } from '@orienteering/core';
import type { LiveClientMessage, LivePosition, LiveServerMessage } from '@orienteering/core';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const PATIENCE = { timeout: 30_000, interval: 10 };

export interface LiveClient {
  socket: WebSocket;
  messages: LiveServerMessage[];
  closed: Promise<number>;
  send(message: LiveClientMessage): void;
  positions(): LivePosition[];
  /** Waits for a message of one of these types, and gives its type, or a refusal's code. */
  answer(...types: LiveServerMessage['type'][]): Promise<string>;
}

export function eventually<Value>(check: () => Value | Promise<Value>): Promise<Value> {
  return vi.waitFor(check, PATIENCE);
}

/** With a token, it has had the answer to it. */
export async function connectLive(address: string, token?: string): Promise<LiveClient> {
  const socket = new WebSocket(address + LIVE_SOCKET_PATH);
  onTestFinished(() => socket.terminate());
  const messages: LiveServerMessage[] = [];
  socket.on('message', (data) => messages.push(...liveBatchSchema.parse(JSON.parse(String(data)))));
  const client: LiveClient = {
    socket,
    messages,
    closed: new Promise((resolve) => socket.once('close', resolve)),
    send: (message) => socket.send(JSON.stringify(message)),
    positions: () => messages.filter((message) => message.type === 'position'),
    answer: (...types) =>
      eventually(() => {
        const found = messages.find(({ type }) => types.includes(type));
        if (!found) throw new Error(`No ${types.join(' or ')} message came.`);
        return found.type === 'refused' ? found.error.code : found.type;
      }),
  };
  await once(socket, 'open');
  if (token) {
    client.send({ type: 'authenticate', token });
    await client.answer('ready', 'refused');
  }
  return client;
}

export async function followLive(
  address: string,
  token: string,
  eventId: string,
): Promise<LiveClient> {
  const client = await connectLive(address, token);
  client.send({ type: 'subscribe', eventId });
  await client.answer('subscribed');
  return client;
}

import { liveClientMessageSchema } from '@orienteering/core';
import type { LiveClientMessage, LiveServerMessage } from '@orienteering/core';
import type { OpenSocket, SocketListener } from '../../src/services/live/socket';

export interface LiveEmitter {
  openSocket: OpenSocket;
  /** Everything that clients have sent, oldest first. */
  received: LiveClientMessage[];
  /** When each socket was opened, by `Date.now`. */
  openedAt: number[];
  /** While false, new sockets close at once. */
  reachable: boolean;
  openCount(): number;
  /** To every open socket. */
  emit(...messages: LiveServerMessage[]): void;
  dropAll(): void;
}

/** The live server's messages with no network: one event, which anyone may follow. */
export function createLiveEmitter(): LiveEmitter {
  const open = new Set<SocketListener>();
  const followers = new Set<SocketListener>();
  const latest = new Map<string, LiveServerMessage>();

  function answer(client: SocketListener, message: LiveClientMessage): void {
    if (message.type === 'authenticate') return client.onBatch([{ type: 'ready' }]);
    if (message.type === 'subscribe') {
      followers.add(client);
      return client.onBatch([{ type: 'subscribed', eventId: message.eventId }, ...latest.values()]);
    }
    latest.set(message.participantId, message);
    for (const follower of followers) follower.onBatch([message]);
  }

  function drop(client: SocketListener): void {
    open.delete(client);
    followers.delete(client);
    client.onClose();
  }

  const emitter: LiveEmitter = {
    received: [],
    openedAt: [],
    reachable: true,
    openCount: () => open.size,
    emit: (...messages) => open.forEach((client) => client.onBatch(messages)),
    dropAll: () => [...open].forEach(drop),
    openSocket(client) {
      emitter.openedAt.push(Date.now());
      open.add(client);
      void Promise.resolve().then(() => (emitter.reachable ? client.onOpen() : drop(client)));
      return {
        send(sent) {
          const message = liveClientMessageSchema.parse(sent);
          emitter.received.push(message);
          answer(client, message);
        },
        close: () => drop(client),
      };
    },
  };
  return emitter;
}

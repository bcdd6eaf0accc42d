import { LIVE_SOCKET_PATH, liveBatchSchema } from '@orienteering/core';
import type { LiveClientMessage, LiveServerMessage } from '@orienteering/core';

export interface LiveSocket {
  send(message: LiveClientMessage): void;
  close(): void;
}

export interface SocketListener {
  onOpen(): void;
  onBatch(messages: LiveServerMessage[]): void;
  onClose(): void;
}

/** Over a WebSocket, or in tests over the local emitter. */
export type OpenSocket = (listener: SocketListener) => LiveSocket;

function readBatch(frame: unknown): LiveServerMessage[] | null {
  try {
    return liveBatchSchema.parse(JSON.parse(String(frame)));
  } catch {
    return null;
  }
}

export function webSocketTo(serverUrl: string): OpenSocket {
  return ({ onOpen, onBatch, onClose }) => {
    const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_SOCKET_PATH);
    socket.onopen = onOpen;
    socket.onclose = onClose;
    socket.onmessage = ({ data }) => {
      const batch = readBatch(data);
      if (batch) onBatch(batch);
      else socket.close();
    };
    return { send: (message) => socket.send(JSON.stringify(message)), close: () => socket.close() };
  };
}

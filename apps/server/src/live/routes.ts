import { LIVE_BATCH_MS, LIVE_HEARTBEAT_MS, LIVE_SOCKET_PATH } from '@orienteering/core';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Area } from '../http/mount.ts';
import { repeat } from '../repeat.ts';
import { serveSocket } from './connection.ts';
import { LiveHub } from './hub.ts';
import { openRelay } from './relay.ts';

export const MOST_FRAME_BYTES = 1024;

export const serveLive: Area = async (app, context) => {
  const { db, settings } = context;
  const hub = new LiveHub(context);
  const relay = settings.databaseUrl
    ? await openRelay(db, settings.databaseUrl, (positions) => hub.announce(positions))
    : null;
  const services = { context, hub, socketCounts: new Map<string, number>() };
  const heartbeats = new Map<WebSocket, () => void>();
  const server = new WebSocketServer({
    noServer: true,
    path: LIVE_SOCKET_PATH,
    maxPayload: MOST_FRAME_BYTES,
  });

  app.server.on('upgrade', (request, stream, head) =>
    server.handleUpgrade(request, stream, head, (socket) => {
      heartbeats.set(socket, serveSocket(socket, services));
      socket.once('close', () => heartbeats.delete(socket));
    }),
  );
  // A phone out of coverage would never answer a polite close, and hold up the shutdown.
  app.addHook('preClose', async () => {
    server.close();
    for (const socket of server.clients) socket.terminate();
  });
  app.addHook('onClose', async () => relay?.close());

  repeat(app, LIVE_BATCH_MS, async () => {
    const accepted = await hub.acceptArrivals();
    await Promise.all([hub.deliver(), relay?.share(accepted)]);
  });
  repeat(app, LIVE_HEARTBEAT_MS, () => {
    for (const beat of heartbeats.values()) beat();
    hub.recheckFollowers();
  });
};

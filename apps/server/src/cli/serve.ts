import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app.ts';
import { seedDemo } from '../demo/seed.ts';
import type { Settings } from '../settings.ts';
import { openConfiguredDatabase } from './database.ts';

const DRAIN_LIMIT_MS = 8000;
const IDLE_CHECK_MS = 100;

function explainListenFailure(error: NodeJS.ErrnoException, { host, port }: Settings): Error {
  if (error.code === 'EADDRINUSE') {
    return new Error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
  return new Error(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
}

/** Requests under way get their answers, unless they outlast the limit. */
async function drain(app: FastifyInstance): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const limit = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(limit);
}

/** Runs until a signal asks it to stop. */
export async function serve(settings: Settings): Promise<void> {
  const db = await openConfiguredDatabase(settings);
  const context = { db, settings, now: Date.now };
  const app = await buildApp(context);
  await app.ready();
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    const demoEvent = settings.demo && (await seedDemo(app, context));
    await app.listen({ port: settings.port, host: settings.host }).catch((error) => {
      throw explainListenFailure(error, settings);
    });
    console.log(`GPS Orienteering is at ${settings.publicUrl}`);
    if (demoEvent) console.log(`Demo mode. The practice event's code is ${demoEvent.code}`);
    await stopAsked;
  } finally {
    await drain(app);
    await db.destroy();
  }
}

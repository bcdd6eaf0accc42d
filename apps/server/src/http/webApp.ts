import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Area } from './mount.ts';

/** Expo puts a hash of the content in the name of each of these. */
const HASHED_FILE = /^(_expo\/static|assets)\//;

/** Serves the browser build, and its page at any address that the app's own router may know. */
export const serveWebApp: Area = async (app, { settings }) => {
  await app.register(fastifyStatic, {
    root: resolve(settings.webDir),
    serve: false,
    preCompressed: true,
  });
  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { public: true, rateLimit: false }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      const isPage = !path || (!extname(path) && request.headers.accept?.includes('text/html'));
      reply.header('vary', 'accept, accept-encoding');
      if (isPage) return reply.sendFile('index.html');
      return reply.sendFile(path, HASHED_FILE.test(path) ? { maxAge: '1y', immutable: true } : {});
    },
  );
};

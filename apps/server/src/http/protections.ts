import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { SERVER_TIME_HEADER } from '@orienteering/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { TooManyAttempts } from '../auth/attempts.ts';
import type { Settings } from '../settings.ts';

/** A whole event may sign in from behind one address. */
const ADDRESS_ALLOWANCE = 10;

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  const secure = settings.publicUrl.startsWith('https:');
  const setHeaders = helmet({
    // Plain HTTP must go on working for a phone on the same network.
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        // Older Safari does not count a socket to the same host as 'self'.
        connectSrc: [
          "'self'",
          'blob:',
          'data:',
          new URL(settings.publicUrl).origin.replace('http', 'ws'),
        ],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
  // Metro serves the app from a port of its own during development.
  if (settings.demo) {
    await app.register(cors, {
      origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
    });
  }
}

/** A ceiling on all requests, counted by each process. Guessable secrets have tighter limits. */
export async function limitRequestRate(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: 60_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    max: ({ caller }) => settings.requestsPerMinute * (caller ? 1 : ADDRESS_ALLOWANCE),
    keyGenerator: ({ caller, ip }) => caller?.id ?? ip,
    errorResponseBuilder: (_, { ttl }) => new TooManyAttempts(ttl),
  });
}

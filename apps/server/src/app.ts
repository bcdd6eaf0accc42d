import { ApiError, SERVER_TIME_HEADER } from '@orienteering/core';
import Fastify, { LogController, type FastifyInstance, type RouteOptions } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { serveAccount } from './account/routes.ts';
import { serveBilling } from './billing/routes.ts';
import type { Context } from './context.ts';
import { serveCourses } from './courses/routes.ts';
import { serveDemoMap } from './demo/parkMap.ts';
import { serveDemoQrCodes } from './demo/qrCodes.ts';
import { serveEvents } from './events/routes.ts';
import { authenticateRequests } from './http/authenticate.ts';
import { sendError } from './http/errors.ts';
import { addSecurityHeaders, limitRequestRate } from './http/protections.ts';
import { compileValidator } from './http/validation.ts';
import { serveWebApp } from './http/webApp.ts';
import { serveLive } from './live/routes.ts';
import { serveMagicLinks } from './magicLinks/routes.ts';
import { serveMaps } from './maps/routes.ts';
import { describeRoutes } from './meta/openApi.ts';
import { serveMeta } from './meta/routes.ts';
import { servePlaces } from './places/routes.ts';
import { serveRuns } from './runs/routes.ts';
import { serveStrava } from './strava/routes.ts';
import { sweepRegularly } from './sweep.ts';

const AREAS = [
  serveMeta,
  serveAccount,
  serveMagicLinks,
  serveCourses,
  serveEvents,
  serveRuns,
  serveMaps,
  servePlaces,
  serveLive,
  serveStrava,
  serveBilling,
  serveDemoQrCodes,
  serveDemoMap,
  serveWebApp,
  sweepRegularly,
];

export interface AppObservers {
  logStream?: { write(line: string): void };
  onRoute?: (route: RouteOptions) => void;
}

export async function buildApp(
  context: Context,
  { logStream, onRoute }: AppObservers = {},
): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    logger: { level: settings.logLevel, stream: logStream },
    // An address can hold an event's code or a tile's position, so only its pattern is logged.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: (_, hop) => hop < settings.trustedProxies,
    frameworkErrors: sendError,
    // Requests that arrive on open connections during a shutdown are served as usual.
    return503OnClosing: false,
    requestTimeout: 10 * 60_000,
  });
  if (onRoute) app.addHook('onRoute', onRoute);
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new ApiError('not_found', 'There is nothing at this address.'), request, reply),
  );
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.now());
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms });
    done();
  });

  await addSecurityHeaders(app, settings);
  authenticateRequests(app, context);
  await limitRequestRate(app, settings);
  await describeRoutes(app);
  for (const serve of AREAS) await app.register(async (scope) => serve(scope, context));
  return app;
}

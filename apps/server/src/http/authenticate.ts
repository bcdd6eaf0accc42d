import { signedOut } from '@orienteering/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findCaller, type Caller } from '../auth/tokens.ts';
import type { Context } from '../context.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    /** Every other route needs a token. */
    public?: boolean;
  }
}

export function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw signedOut();
  return caller;
}

/** Runs before the body is read, so that a stranger cannot make the server take in an upload. */
export function authenticateRequests(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.caller = await findCaller(context, token);
    if (!request.is404 && !request.routeOptions.config.public) callerOf(request);
  });
}

import { errorReplySchema } from '@orienteering/core';
import type { ParsedRouteInput, RouteReply, RouteSpec } from '@orienteering/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../auth/tokens.ts';
import type { Context } from '../context.ts';

/** One folder's routes. Its hooks and body parsers apply to those routes alone. */
export type Area = (app: FastifyInstance, context: Context) => void | Promise<void>;

export type Call<Spec extends RouteSpec> = ParsedRouteInput<Spec> & {
  caller: Spec extends { public: true } ? Caller | null : Caller;
  request: FastifyRequest;
};

/** A handler may give a Buffer of finished JSON, which goes out unchecked. */
export function mount<Spec extends RouteSpec>(
  app: FastifyInstance,
  spec: Spec,
  handler: (call: Call<Spec>) => Promise<RouteReply<Spec> | Buffer>,
  options: { bodyLimit?: number } = {},
): void {
  app.route({
    ...options,
    method: spec.method,
    url: spec.path,
    config: { public: spec.public },
    schema: {
      summary: spec.summary,
      ...(spec.public && { security: [] }),
      ...(spec.params && { params: spec.params }),
      ...(spec.query && { querystring: spec.query }),
      ...(spec.body && { body: spec.body }),
      response: { 200: spec.reply, default: errorReplySchema },
    },
    handler: (request, reply) => {
      const { params, query, body, caller } = request;
      reply.type('application/json; charset=utf-8').header('cache-control', 'no-store');
      return handler({ params, query, body, caller, request } as unknown as Call<Spec>);
    },
  });
}

import { z } from 'zod';
import { idSchema } from '../fields.ts';

/** One JSON call. Its schemas give the server's validation, the client's types and OpenAPI. */
export interface RouteSpec {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Every other route needs a token. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

export type RouteTable = Record<string, RouteSpec>;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<Spec extends RouteSpec> = {
  [Key in Part & keyof Spec]: z.input<Spec[Key]>;
};

/** What a handler gets, with defaults filled in. */
export type ParsedRouteInput<Spec extends RouteSpec> = {
  [Key in Part & keyof Spec]: z.output<Spec[Key]>;
};

export type RouteReply<Spec extends RouteSpec> = z.output<Spec['reply']>;

export const idParams = z.object({ id: idSchema });

/** Explicit, so that a login page answering 200 cannot pass for an acknowledgement. */
export const acknowledgementSchema = z.object({ ok: z.literal(true) });
export const ACKNOWLEDGED = { ok: true } as const;

/** On every reply: the server's clock in epoch milliseconds, by which windows are judged. */
export const SERVER_TIME_HEADER = 'x-server-time';

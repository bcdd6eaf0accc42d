import {
  ApiError,
  errorReplySchema,
  MAP_UPLOAD_PATH,
  MAP_UPLOAD_TYPE,
  mapSchema,
  routes,
  SERVER_TIME_HEADER,
  UnreachableError,
} from '@orienteering/core';
import type { Api, RouteSpec } from '@orienteering/core';
import type { z } from 'zod';

export interface HttpApiOptions {
  baseUrl: string;
  token: string | null;
  onServerTime?: (serverNow: number) => void;
  fetch?: typeof fetch;
}

type Values = Record<string, string | number>;

interface Exchange {
  method: string;
  path: string;
  content?: { type: string; body: string | Uint8Array };
  reply: z.ZodType;
  timeoutMs: number;
}

export const REQUEST_TIMEOUT_MS = 20_000;
const MAP_UPLOAD_TIMEOUT_MS = 10 * 60_000;

function fillPath(pattern: string, params: Values = {}, query?: Values): string {
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!));
  return query ? `${path}?${new URLSearchParams(query as Record<string, string>)}` : path;
}

async function exchange(options: HttpApiOptions, request: Exchange): Promise<unknown> {
  const { baseUrl, token, onServerTime, fetch: send = fetch } = options;
  const { method, path, content } = request;
  const aborter = new AbortController();
  const timer = setTimeout(() => aborter.abort(), request.timeoutMs);
  try {
    const response = await send(baseUrl + path, {
      method,
      headers: {
        accept: 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(content && { 'content-type': content.type }),
      },
      body: content?.body as BodyInit | undefined,
      signal: aborter.signal,
    });
    const serverNow = Number(response.headers.get(SERVER_TIME_HEADER));
    if (serverNow) onServerTime?.(serverNow);

    const json: unknown = await response.json();
    if (response.ok) return request.reply.parse(json);
    const { code, message, ...details } = errorReplySchema.parse(json).error;
    throw new ApiError(code, message, details);
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    // A reply in any shape but ours came from a proxy or a Wi-Fi login page, and proves nothing.
    throw new UnreachableError('The server did not answer.', { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpApi(options: HttpApiOptions): Api {
  const callTo =
    ({ method, path, reply }: RouteSpec) =>
    ({ params, query, body }: { params?: Values; query?: Values; body?: unknown } = {}) =>
      exchange(options, {
        method,
        path: fillPath(path, params, query),
        content: body ? { type: 'application/json', body: JSON.stringify(body) } : undefined,
        reply,
        timeoutMs: REQUEST_TIMEOUT_MS,
      });

  return {
    ...Object.fromEntries(Object.entries(routes).map(([name, spec]) => [name, callTo(spec)])),
    uploadMap: ({ name, bytes }) =>
      exchange(options, {
        method: 'POST',
        path: fillPath(MAP_UPLOAD_PATH, {}, { name }),
        content: { type: MAP_UPLOAD_TYPE, body: bytes },
        reply: mapSchema,
        timeoutMs: MAP_UPLOAD_TIMEOUT_MS,
      }),
  } as Api;
}

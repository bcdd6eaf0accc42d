import { ApiError } from '@orienteering/core';
import type { z } from 'zod';

export const OUTBOUND_TIMEOUT_MS = 8000;

export interface ServiceReply {
  status: number;
  headers: Headers;
  text: string;
  /** Throws `upstream` unless the call gave a success, or `alsoStatus`, with a body of this shape. */
  read<Shape extends z.ZodType>(shape: Shape, alsoStatus?: number): z.output<Shape>;
}

export function serviceFailed(service: string): ApiError {
  return new ApiError('upstream', `${service} is not answering properly. Try again later.`);
}

/** One request to an outside service, whose name the user sees when it fails. */
export async function callService(
  service: string,
  url: string,
  request: RequestInit,
): Promise<ServiceReply> {
  const fail = (): never => {
    throw serviceFailed(service);
  };
  const signal = AbortSignal.timeout(OUTBOUND_TIMEOUT_MS);
  const response = await fetch(url, { ...request, signal, redirect: 'error' }).catch(fail);
  const text = await response.text().catch(fail);
  return {
    status: response.status,
    headers: response.headers,
    text,
    read(shape, alsoStatus) {
      if (!response.ok && response.status !== alsoStatus) fail();
      try {
        return shape.parse(JSON.parse(text));
      } catch {
        return fail();
      }
    },
  };
}

import { ApiError, invalidFields } from '@orienteering/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { TooManyAttempts } from '../auth/attempts.ts';

/** The database is restarting, busy, full or out of reach: the same request may work later. */
const PASSING_FAULT =
  /^(SQLITE_(BUSY|FULL|IOERR)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)|08\w{3}$|40\w{3}$|53\w{3}$|57P0\d$)/;
const LOST_CONNECTION = /^Connection terminated|is not queryable|timeout exceeded when trying to/;

const BODY_FAULTS: Record<string, string> = {
  FST_ERR_CTP_EMPTY_JSON_BODY: 'The body is empty. Send JSON, or leave out the content type.',
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
};

function refusalOfFields(issues: NonNullable<FastifyError['validation']>): ApiError {
  const dotted = (pointer: string): string => pointer.slice(1).replaceAll('/', '.');
  return invalidFields(issues.map((issue) => [dotted(issue.instancePath), issue.message!]));
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return refusalOfFields(error.validation);
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} kB` : `${kilobytes / 1024} MB`;
    return new ApiError('too_large', `This request may hold at most ${limit}.`);
  }
  if (status === 415) {
    const message = 'Send the body as application/json, or as the type that /openapi.json names.';
    return new ApiError('unsupported_type', message);
  }
  if (status < 500) {
    return new ApiError('invalid', BODY_FAULTS[error.code] ?? 'The request is malformed.');
  }

  // A driver's error also carries the values of the row at fault, which must stay out of the log.
  request.log.error({ route: request.routeOptions.url, code: error.code, stack: error.stack });
  return PASSING_FAULT.test(error.code) || LOST_CONNECTION.test(error.message)
    ? new ApiError('unavailable', 'The server is busy. Try again shortly.')
    : new ApiError('internal', 'Something went wrong on the server.');
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = toApiError(error as FastifyError, request);
  if (error instanceof TooManyAttempts) reply.header('retry-after', error.retryAfterS);
  reply
    .status(status)
    .type('application/json; charset=utf-8')
    .send({ error: { code, message, ...details } });
}

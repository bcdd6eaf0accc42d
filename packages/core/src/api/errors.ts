import { z } from 'zod';
import { PREMIUM_FEATURES, type PremiumFeature } from '../plans.ts';

/** Every stable error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid: 400,
  bad_file: 400,
  bad_link: 400,
  bad_receipt: 400,
  wrong_password: 401,
  signed_out: 401,
  forbidden: 403,
  premium_required: 403,
  own_race_on: 403,
  removed: 403,
  not_found: 404,
  email_taken: 409,
  stale_version: 409,
  course_locked: 409,
  conflict: 409,
  event_full: 409,
  event_closed: 409,
  already_started: 409,
  started_elsewhere: 409,
  not_started: 409,
  duplicate_punch: 409,
  pending_sync: 409,
  strava_unlinked: 409,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  not_configured: 501,
  upstream: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    /** With `invalid`: each faulty field, by a path such as `controls.2.code`. */
    fields: z.record(z.string(), z.string()).optional(),
    /** With `premium_required`. */
    feature: z.enum(PREMIUM_FEATURES).optional(),
  }),
});
export type ErrorDetails = Pick<z.infer<typeof errorReplySchema>['error'], 'fields' | 'feature'>;

/** A refusal by our server: it throws these, and the client and the fake throw them again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.details = details;
  }
}

/** No answer from our server: no network, a time-out, or somebody else's page in its place. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

export function isApiError(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

const MOST_FIELDS = 50;

/** Keeps the first fault of each field, and speaks of the first field. */
export function invalidFields(faults: [path: string, message: string][]): ApiError {
  const fields: Record<string, string> = {};
  for (const [path, message] of faults.slice(0, MOST_FIELDS)) fields[path] ??= message;
  return new ApiError('invalid', faults[0]![1], { fields });
}

const PREMIUM_MESSAGES: Record<PremiumFeature, string> = {
  moreCourses: 'The free plan has one course. Archive it, or upgrade for more.',
  courseTypes: 'Free order, rogaining and scatter courses need Premium.',
  moreEvents: 'The free plan has one open event at a time.',
  live: 'Live tracking needs Premium.',
  replay: 'Replay needs Premium.',
  voice: 'Spoken messages need Premium.',
};

export function refuseIfNeeded(feature: PremiumFeature | null): void {
  if (feature) throw new ApiError('premium_required', PREMIUM_MESSAGES[feature], { feature });
}

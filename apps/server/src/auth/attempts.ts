import { ApiError } from '@orienteering/core';
import type { Context } from '../context.ts';
import { digestOf } from '../random.ts';

export const QUARTER_HOUR_MS = 15 * 60_000;

/** So many tries in a period. They are counted in the database, so all processes share them. */
export interface AttemptLimit {
  name: string;
  most: number;
  periodMs: number;
}

export class TooManyAttempts extends ApiError {
  readonly retryAfterS: number;

  constructor(waitMs: number, cause = 'Too many tries.') {
    const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
    const wait = minutes > 120 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`;
    super('rate_limited', `${cause} Try again in ${wait}.`);
    this.retryAfterS = Math.ceil(waitMs / 1000);
  }
}

export function attemptKey(limit: AttemptLimit, who: string): string {
  return digestOf(`${limit.name}:${who}`);
}

/** Counts one try by an account or address, and refuses it past the limit. */
export async function countAttempt(
  context: Context,
  limit: AttemptLimit,
  who: string,
): Promise<void> {
  const { db } = context;
  const now = context.now();
  const key = attemptKey(limit, who);
  await db.deleteFrom('attempts').where('key', '=', key).where('resets_at', '<=', now).execute();
  const { count, resets_at } = await db
    .insertInto('attempts')
    .values({ key, count: 1, resets_at: now + limit.periodMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (count > limit.most) throw new TooManyAttempts(resets_at - now);
}

/** Only a guess that throws stays counted. Counting first keeps simultaneous guesses in bounds. */
export async function limitFailures<Found>(
  context: Context,
  limit: AttemptLimit,
  who: string,
  guess: () => Promise<Found>,
): Promise<Found> {
  await countAttempt(context, limit, who);
  const found = await guess();
  await context.db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', '=', attemptKey(limit, who))
    .execute();
  return found;
}

import { QUARTER_HOUR_MS, TooManyAttempts } from '../auth/attempts.ts';
import type { Context } from '../context.ts';
import type { ServiceReply } from '../http/outbound.ts';

const DAY_MS = 24 * 3_600_000;
const PAUSE_KEY = 'strava pause';

/** There is one limit on all calls and one on reads. Each header holds `quarter hour,day`. */
function isDaySpent(headers: Headers): boolean {
  const daily = (name: string): number => Number(headers.get(name)?.split(',')[1]);
  return ['x-ratelimit', 'x-readratelimit'].some(
    (limit) => daily(`${limit}-usage`) >= daily(`${limit}-limit`),
  );
}

/**
 * Strava's limits are for the whole server, and reset each quarter of an hour and at midnight UTC.
 * Refused calls count against the day's, so after a refusal every process waits.
 */
export async function withinAllowance(
  context: Context,
  call: () => Promise<ServiceReply>,
): Promise<ServiceReply> {
  const { db } = context;
  const now = context.now();
  const busyUntil = (resetsAt: number) => new TooManyAttempts(resetsAt - now, 'Strava is busy.');
  const pause = await db
    .selectFrom('attempts')
    .select('resets_at')
    .where('key', '=', PAUSE_KEY)
    .where('resets_at', '>', now)
    .executeTakeFirst();
  if (pause) throw busyUntil(pause.resets_at);

  const reply = await call();
  if (reply.status !== 429) return reply;

  const periodMs = isDaySpent(reply.headers) ? DAY_MS : QUARTER_HOUR_MS;
  const resets_at = now - (now % periodMs) + periodMs;
  await db
    .insertInto('attempts')
    .values({ key: PAUSE_KEY, count: 0, resets_at })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ resets_at }))
    .execute();
  throw busyUntil(resets_at);
}

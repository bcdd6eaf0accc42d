import { standingOf, type RunSummary } from '@orienteering/core';
import type { Reader } from '../events/queries.ts';
import { RESULT_COLUMNS, toResultRecord } from './store.ts';

/** One run, or a user's started runs with the latest first. An index counts each rank. */
export async function summariseRuns(
  { db, now }: Reader,
  which: { runId: string } | { userId: string },
): Promise<RunSummary[]> {
  const rows = await db
    .selectFrom('participants as p')
    .innerJoin('users', 'users.id', 'p.user_id')
    .innerJoin('course_snapshots as s', 's.id', 'p.snapshot_id')
    .leftJoin('events', 'events.id', 'p.event_id')
    .select([...RESULT_COLUMNS, 'p.id', 'user_id', 'display_name', 'punch_count', 'rank_key'])
    .select(['event_id', 'event_name', 'closes_at', 's.type', 's.control_count'])
    .select((eb) =>
      eb
        .selectFrom('participants as rival')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('rival.event_id', '=', 'p.event_id')
        .whereRef('rival.rank_key', '<', 'p.rank_key')
        .$asScalar()
        .as('better_count'),
    )
    .where((eb) =>
      'runId' in which
        ? eb('p.id', '=', which.runId)
        : eb('user_id', '=', which.userId).and('status', '!=', 'registered'),
    )
    .orderBy('started_at', 'desc')
    .execute();
  return rows.map((row) => ({
    ...standingOf(toResultRecord(row), row.closes_at, now()),
    id: row.id,
    userId: row.user_id,
    displayName: row.display_name,
    rank: row.event_id === null || row.rank_key === null ? null : row.better_count + 1,
    eventId: row.event_id,
    eventName: row.event_name,
    courseType: row.type,
    controlCount: row.control_count,
    punchCount: row.punch_count,
  }));
}

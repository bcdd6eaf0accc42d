import { inEventOrder, inFollowerOrder, shownStatus, toRaceCourse } from '@orienteering/core';
import type { EventPerson, EventSummary, RaceEvent } from '@orienteering/core';
import type { Context } from '../context.ts';
import { loadCourse } from '../courses/store.ts';
import type { Db } from '../db/tables.ts';
import { loadMap } from '../maps/loadMap.ts';

/** A context will do, or a transaction with the clock. */
export type Reader = Pick<Context, 'db' | 'now'>;

function eventsSeenBy(db: Db, userId: string) {
  return db
    .selectFrom('events as e')
    .innerJoin('courses as c', 'c.id', 'e.course_id')
    .innerJoin('users as owner', 'owner.id', 'e.owner_id')
    .leftJoin('participants as p', (on) =>
      on.onRef('p.event_id', '=', 'e.id').on('p.user_id', '=', userId),
    )
    .leftJoin('followers as f', (on) =>
      on.onRef('f.event_id', '=', 'e.id').on('f.user_id', '=', userId),
    )
    .selectAll('e')
    .select(['c.type', 'c.control_count', 'c.length_m', 'c.sketch', 'owner.display_name'])
    .select(['p.id as run_id', 'p.status', 'p.last_news_at', 'f.user_id as follower_id'])
    .select((eb) =>
      eb
        .selectFrom('participants')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('participants.event_id', '=', 'e.id')
        .$asScalar()
        .as('runner_count'),
    );
}

type SeenRow = Awaited<ReturnType<ReturnType<typeof eventsSeenBy>['execute']>>[number];

function toSummary(row: SeenRow, userId: string, now: number): EventSummary {
  const run = { status: row.status!, lastNewsAt: row.last_news_at! };
  return {
    id: row.id,
    name: row.name,
    code: row.code,
    opensAt: row.opens_at,
    closesAt: row.closes_at,
    liveEnabled: row.live_enabled === 1,
    ownerId: row.owner_id,
    ownerName: row.display_name,
    courseId: row.course_id,
    courseType: row.type,
    controlCount: row.control_count,
    lengthM: row.length_m,
    sketch: JSON.parse(row.sketch),
    runnerCount: row.runner_count,
    isOwner: row.owner_id === userId,
    isFollower: row.follower_id !== null,
    myRun: row.run_id ? { id: row.run_id, status: shownStatus(run, row.closes_at, now) } : null,
  };
}

/** With the user's part in it, which may be none: the caller decides what they get to see. */
export async function findEvent(
  { db, now }: Reader,
  userId: string,
  key: 'id' | 'code',
  value: string,
): Promise<EventSummary | null> {
  const row = await eventsSeenBy(db, userId).where(`e.${key}`, '=', value).executeTakeFirst();
  return row ? toSummary(row, userId, now()) : null;
}

export async function listEvents({ db, now }: Reader, userId: string): Promise<EventSummary[]> {
  const mine = db
    .selectFrom('participants')
    .select('event_id')
    .where('user_id', '=', userId)
    .union(db.selectFrom('followers').select('event_id').where('user_id', '=', userId))
    .union(db.selectFrom('events').select('id as event_id').where('owner_id', '=', userId));
  const rows = await eventsSeenBy(db, userId).where('e.id', 'in', mine).execute();
  return rows.map((row) => toSummary(row, userId, now())).sort(inEventOrder);
}

export async function withCourse(db: Db, event: EventSummary): Promise<RaceEvent> {
  const course = toRaceCourse(await loadCourse(db, event.ownerId, event.courseId));
  return { ...event, course, map: course.mapId ? await loadMap(db, course.mapId) : null };
}

/** Runners in order of registration, then followers. */
export async function listPeople({ db, now }: Reader, event: EventSummary): Promise<EventPerson[]> {
  const runners = await db
    .selectFrom('participants as p')
    .innerJoin('users', 'users.id', 'p.user_id')
    .select(['p.id', 'user_id', 'display_name', 'status', 'last_news_at as lastNewsAt'])
    .select(['started_at', 'punch_count', 'review_requested'])
    .where('event_id', '=', event.id)
    .orderBy('p.key')
    .execute();
  const followers = await db
    .selectFrom('followers')
    .innerJoin('users', 'users.id', 'followers.user_id')
    .select(['user_id as userId', 'display_name as displayName'])
    .where('event_id', '=', event.id)
    .execute();
  return [
    ...runners.map((row) => ({
      userId: row.user_id,
      displayName: row.display_name,
      run: {
        id: row.id,
        status: shownStatus(row, event.closesAt, now()),
        startedAt: row.started_at,
        punchCount: row.punch_count,
        reviewRequested: row.review_requested === 1,
      },
    })),
    ...followers.map((follower) => ({ ...follower, run: null })).sort(inFollowerOrder),
  ];
}

import { idTaken, inCourseOrder, notFound, summariseLayout } from '@orienteering/core';
import type { Course, CourseSummary } from '@orienteering/core';
import type { ExpressionBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables.ts';
import type { CourseRow } from './tables.ts';

const isLocked = (eb: ExpressionBuilder<Tables, 'courses'>) =>
  eb
    .exists(
      eb
        .selectFrom('events')
        .innerJoin('participants', 'participants.event_id', 'events.id')
        .select('events.id')
        .whereRef('events.course_id', '=', 'courses.id'),
    )
    .as('locked');

function toRow(course: Course): CourseRow {
  const { controlCount, lengthM, sketch } = summariseLayout(course);
  const { start, finish, controls, punchMethod, punchRadiusM } = course;
  const { timeLimitMin, penaltyPerMin, requiredCount } = course;
  return {
    id: course.id,
    owner_id: course.ownerId,
    map_id: course.mapId,
    name: course.name,
    type: course.type,
    status: course.status,
    version: course.version,
    updated_at: course.updatedAt,
    control_count: controlCount,
    length_m: lengthM,
    sketch: JSON.stringify(sketch),
    layout: JSON.stringify({
      start,
      finish,
      controls,
      punchMethod,
      punchRadiusM,
      timeLimitMin,
      penaltyPerMin,
      requiredCount,
    }),
  };
}

export async function findCourse(db: Db, ownerId: string, id: string): Promise<Course | null> {
  const row = await db
    .selectFrom('courses')
    .select(['id', 'name', 'type', 'status', 'version', 'layout', isLocked])
    .select(['owner_id as ownerId', 'map_id as mapId', 'updated_at as updatedAt'])
    .where('id', '=', id)
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  if (!row) return null;
  const { layout, locked, ...columns } = row;
  return { ...columns, ...JSON.parse(layout), locked: Boolean(locked) };
}

export async function loadCourse(db: Db, ownerId: string, id: string): Promise<Course> {
  const course = await findCourse(db, ownerId, id);
  if (!course) throw notFound('course');
  return course;
}

/** Edits, registrations and changes to a course's events all take turns at this lock. */
export async function lockCourse(tx: Db, id: string): Promise<void> {
  await tx
    .updateTable('courses')
    .set((eb) => ({ version: eb.ref('version') }))
    .where('id', '=', id)
    .execute();
}

export async function insertCourse(tx: Db, course: Course): Promise<void> {
  await tx
    .insertInto('courses')
    .values(toRow(course))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(idTaken);
}

export async function saveCourse(tx: Db, course: Course): Promise<Course> {
  await tx.updateTable('courses').set(toRow(course)).where('id', '=', course.id).execute();
  return course;
}

export async function countActiveCourses(db: Db, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('courses')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('owner_id', '=', ownerId)
    .where('status', '!=', 'archived')
    .executeTakeFirstOrThrow();
  return count;
}

export async function countEventsOf(db: Db, courseId: string): Promise<number> {
  return (await db.selectFrom('events').select('id').where('course_id', '=', courseId).execute())
    .length;
}

export async function listCourses(db: Db, ownerId: string): Promise<CourseSummary[]> {
  const rows = await db
    .selectFrom('courses')
    .select(['id', 'name', 'type', 'status', 'sketch', isLocked])
    .select(['updated_at as updatedAt', 'control_count as controlCount', 'length_m as lengthM'])
    .select((eb) =>
      eb
        .selectFrom('events')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('events.course_id', '=', 'courses.id')
        .$asScalar()
        .as('eventCount'),
    )
    .where('owner_id', '=', ownerId)
    .execute();
  return rows
    .map((row) => ({
      ...row,
      locked: Boolean(row.locked),
      sketch: JSON.parse(row.sketch),
    }))
    .sort(inCourseOrder);
}

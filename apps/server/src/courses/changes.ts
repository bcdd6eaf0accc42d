import { featureNeededForCourse, newCourse, notFound, refuseIfNeeded } from '@orienteering/core';
import type { Course, CourseDraft, Plan } from '@orienteering/core';
import { lockUser } from '../account/users.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { transact } from '../db/transact.ts';
import { closeEvents } from '../events/store.ts';
import { RANDOM } from '../random.ts';
import {
  countActiveCourses,
  findCourse,
  insertCourse,
  loadCourse,
  lockCourse,
  saveCourse,
} from './store.ts';

/** A transaction that holds the owner's lock, with their plan as it stands inside it. */
export interface OwnerTurn {
  tx: Db;
  ownerId: string;
  plan: Plan;
  now: number;
}

export function asOwner<Result>(
  context: Context,
  ownerId: string,
  work: (turn: OwnerTurn) => Promise<Result>,
): Promise<Result> {
  const now = context.now();
  return transact(context.db, async (tx) =>
    work({ tx, ownerId, now, plan: await lockUser(tx, ownerId, now) }),
  );
}

export async function takeCourse({ tx, ownerId }: OwnerTurn, id: string): Promise<Course> {
  await lockCourse(tx, id);
  return loadCourse(tx, ownerId, id);
}

/** Also holds the map's row, so that it cannot be deleted as unused in the meantime. */
export async function requireOwnMap(
  { tx, ownerId }: OwnerTurn,
  mapId: string | null,
): Promise<void> {
  if (mapId === null) return;
  await tx
    .updateTable('maps')
    .set({ owner_id: ownerId })
    .where('id', '=', mapId)
    .where('owner_id', '=', ownerId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('map'));
}

export async function requireFreeSlot(turn: OwnerTurn, type: Course['type']): Promise<void> {
  const activeCountAfter = (await countActiveCourses(turn.tx, turn.ownerId)) + 1;
  refuseIfNeeded(featureNeededForCourse(turn.plan, { type, activeCountAfter }));
}

export async function addCourse(
  turn: OwnerTurn,
  draft: CourseDraft & { id?: string },
): Promise<Course> {
  const { tx, ownerId, now } = turn;
  const existing = draft.id && (await findCourse(tx, ownerId, draft.id));
  if (existing) return existing;

  await requireFreeSlot(turn, draft.type);
  await requireOwnMap(turn, draft.mapId);
  const course = newCourse(draft, ownerId, RANDOM, now);
  await insertCourse(tx, course);
  return course;
}

export async function archiveCourse({ tx, now }: OwnerTurn, course: Course): Promise<Course> {
  await closeEvents(tx, 'course_id', course.id, now);
  return saveCourse(tx, { ...course, status: 'archived', updatedAt: now });
}

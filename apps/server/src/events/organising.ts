import { randomUUID } from 'node:crypto';
import { beganOutsideWindow, checkEventChange, idTaken } from '@orienteering/core';
import type { EventSettings, EventSummary } from '@orienteering/core';
import { takeCourse, type OwnerTurn } from '../courses/changes.ts';
import { loadCourse, saveCourse } from '../courses/store.ts';
import type { Db } from '../db/tables.ts';
import { lockRun, saveRun } from '../runs/store.ts';
import { closeEvents, countOpenEvents, settingsToColumns, unusedCode } from './store.ts';

/** Gives the event's id. */
export async function publishEvent(
  turn: OwnerTurn,
  { id = randomUUID(), courseId, ...settings }: EventSettings & { id?: string; courseId: string },
): Promise<string> {
  const { tx, ownerId, plan, now } = turn;
  const course = await takeCourse(turn, courseId);
  const existing = await tx
    .selectFrom('events')
    .select('course_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing?.course_id === courseId) return id;
  if (existing) throw idTaken();

  const otherOpenCount = await countOpenEvents(tx, ownerId, now);
  checkEventChange({ plan, course, before: null, after: settings, otherOpenCount, now });
  await tx
    .insertInto('events')
    .values({
      ...settingsToColumns(settings),
      id,
      course_id: courseId,
      owner_id: ownerId,
      code: await unusedCode(tx),
      created_at: now,
    })
    .execute();
  await saveCourse(tx, { ...course, status: 'published', updatedAt: now });
  return id;
}

/** A wider window lets in runs that began outside the old one. A narrower one shuts none out. */
async function admitRunsInWindow(tx: Db, eventId: string, window: EventSettings): Promise<void> {
  const outsiders = await tx
    .selectFrom('participants')
    .select(['id', 'user_id', 'started_at'])
    .where('event_id', '=', eventId)
    .where('outside_window', '=', 1)
    .execute();
  for (const { id, user_id, started_at } of outsiders) {
    if (beganOutsideWindow(window, started_at!)) continue;
    await saveRun(tx, { ...(await lockRun(tx, user_id, id)), outsideWindow: false });
  }
}

export async function updateEvent(
  { tx, ownerId, plan, now }: OwnerTurn,
  before: EventSummary,
  after: EventSettings,
): Promise<void> {
  const { id } = before;
  const course = await loadCourse(tx, ownerId, before.courseId);
  const otherOpenCount = (await countOpenEvents(tx, ownerId, now)) - Number(before.closesAt > now);
  checkEventChange({ plan, course, before, after, otherOpenCount, now });

  await tx.updateTable('events').set(settingsToColumns(after)).where('id', '=', id).execute();
  await admitRunsInWindow(tx, id, after);
  if (after.name !== before.name) {
    await tx
      .updateTable('participants')
      .set({ event_name: after.name })
      .where('event_id', '=', id)
      .execute();
  }
}

export function closeEvent({ tx, now }: OwnerTurn, { id }: EventSummary): Promise<void> {
  return closeEvents(tx, 'id', id, now);
}

/** Someone who was removed may come back if the owner gives them the new code. */
export async function replaceCode({ tx }: OwnerTurn, { id }: EventSummary): Promise<void> {
  await tx
    .updateTable('events')
    .set({ code: await unusedCode(tx) })
    .where('id', '=', id)
    .execute();
  await tx.deleteFrom('removals').where('event_id', '=', id).execute();
}

/** The run is cut loose, not deleted: its runner may be out in the forest with no signal. */
export async function removePerson(
  { tx, ownerId }: OwnerTurn,
  { id }: EventSummary,
  userId: string,
): Promise<void> {
  const person = { event_id: id, user_id: userId };
  const runs = await tx
    .updateTable('participants')
    .set({ event_id: null, review_requested: 0 })
    .where((eb) => eb.and(person))
    .executeTakeFirst();
  const follows = await tx
    .deleteFrom('followers')
    .where((eb) => eb.and(person))
    .executeTakeFirst();
  if (userId !== ownerId && runs.numUpdatedRows + follows.numDeletedRows > 0) {
    await tx.insertInto('removals').values(person).execute();
  }
}

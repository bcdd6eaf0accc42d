import type { RaceCourse } from '@orienteering/core';
import type { Db } from '../db/tables.ts';
import { digestOf } from '../random.ts';

/** Gives the snapshot's id, and keeps it from being released until the transaction ends. */
export async function holdSnapshot(tx: Db, raceCourse: RaceCourse): Promise<string> {
  const course = JSON.stringify(raceCourse);
  const id = digestOf(course);
  const { type, controls } = raceCourse;
  await tx
    .insertInto('course_snapshots')
    .values({ id, type, control_count: controls.length, course })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ type }))
    .execute();
  return id;
}

/** Deletes it unless a run still needs it. The lock comes first, so that the check is fresh. */
export async function releaseSnapshot(tx: Db, id: string): Promise<void> {
  await tx
    .updateTable('course_snapshots')
    .set((eb) => ({ type: eb.ref('type') }))
    .where('id', '=', id)
    .execute();
  const holders = tx.selectFrom('participants').select('key').where('snapshot_id', '=', id);
  await tx
    .deleteFrom('course_snapshots')
    .where('id', '=', id)
    .where((eb) => eb.not(eb.exists(holders)))
    .execute();
}

export async function loadSnapshot(db: Db, id: string): Promise<RaceCourse> {
  const { course } = await db
    .selectFrom('course_snapshots')
    .select('course')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return JSON.parse(course);
}

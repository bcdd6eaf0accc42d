import { randomInt } from 'node:crypto';
import { closedWindow, newEventCode, type EventSettings } from '@orienteering/core';
import { lockCourse } from '../courses/store.ts';
import { toFlag, type Db } from '../db/tables.ts';
import type { EventRow } from './tables.ts';

export function settingsToColumns(
  settings: EventSettings,
): Pick<EventRow, 'name' | 'opens_at' | 'closes_at' | 'live_enabled'> {
  return {
    name: settings.name,
    opens_at: settings.opensAt,
    closes_at: settings.closesAt,
    live_enabled: toFlag(settings.liveEnabled),
  };
}

export async function unusedCode(db: Db): Promise<string> {
  for (;;) {
    const code = newEventCode(randomInt);
    const taken = await db
      .selectFrom('events')
      .select('id')
      .where('code', '=', code)
      .executeTakeFirst();
    if (!taken) return code;
  }
}

/** An event shares its course's lock, so that nobody registers while the course is being edited. */
export async function lockEvent(tx: Db, id: string): Promise<void> {
  const event = await tx
    .selectFrom('events')
    .select('course_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (event) await lockCourse(tx, event.course_id);
}

export async function countOpenEvents(db: Db, ownerId: string, now: number): Promise<number> {
  const { count } = await db
    .selectFrom('events')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('owner_id', '=', ownerId)
    .where('closes_at', '>', now)
    .executeTakeFirstOrThrow();
  return count;
}

export async function closeEvents(
  tx: Db,
  key: 'id' | 'course_id',
  value: string,
  now: number,
): Promise<void> {
  const events = await tx
    .selectFrom('events')
    .select(['id', 'opens_at as opensAt', 'closes_at as closesAt'])
    .where(key, '=', value)
    .where('closes_at', '>', now)
    .execute();
  for (const event of events) {
    const { opensAt, closesAt } = closedWindow(event, now);
    await tx
      .updateTable('events')
      .set({ opens_at: opensAt, closes_at: closesAt })
      .where('id', '=', event.id)
      .execute();
  }
}

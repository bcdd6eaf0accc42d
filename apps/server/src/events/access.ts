import { isMember, notFound, type EventSummary } from '@orienteering/core';
import type { Db } from '../db/tables.ts';
import { findEvent, type Reader } from './queries.ts';

/** The event, for its owner, runners and followers. To anyone else it does not exist. */
export async function requireMember(
  reader: Reader,
  userId: string,
  eventId: string,
): Promise<EventSummary> {
  const event = await findEvent(reader, userId, 'id', eventId);
  if (!event || !isMember(event)) throw notFound('event');
  return event;
}

/** A map is for its owner, and for the runners and followers of events on it. */
export async function mayViewMap(db: Db, userId: string, mapId: string): Promise<boolean> {
  const eventsOnMap = db
    .selectFrom('courses')
    .innerJoin('events', 'events.course_id', 'courses.id')
    .select('events.id')
    .where('map_id', '=', mapId);
  const partIn = (table: 'participants' | 'followers') =>
    db
      .selectFrom(table)
      .select('user_id')
      .where('user_id', '=', userId)
      .where('event_id', 'in', eventsOnMap);
  const map = await db
    .selectFrom('maps')
    .select('id')
    .where('id', '=', mapId)
    .where((eb) =>
      eb.or([
        eb('owner_id', '=', userId),
        eb.exists(partIn('participants')),
        eb.exists(partIn('followers')),
      ]),
    )
    .executeTakeFirst();
  return map !== undefined;
}

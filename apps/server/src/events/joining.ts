import {
  isMember,
  notFound,
  opensEvent,
  requireNotRemoved,
  requireNotStarted,
  requireRoomToRegister,
} from '@orienteering/core';
import type { EventSummary, RaceEvent } from '@orienteering/core';
import { lockUser } from '../account/users.ts';
import { limitFailures, type AttemptLimit } from '../auth/attempts.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { transact } from '../db/transact.ts';
import { holdSnapshot, releaseSnapshot } from '../runs/snapshots.ts';
import { insertRun, lockRun } from '../runs/store.ts';
import { findEvent, withCourse, type Reader } from './queries.ts';
import { lockEvent } from './store.ts';

export const WRONG_CODES: AttemptLimit = { name: 'event-code', most: 20, periodMs: 10 * 60_000 };

/** Without an id, the code alone finds the event. */
interface EventKey {
  id?: string;
  code: string;
}

async function unlock(
  reader: Reader,
  userId: string,
  { id, code }: EventKey,
): Promise<EventSummary> {
  const event = id
    ? await findEvent(reader, userId, 'id', id)
    : /^\w+$/.test(code) && (await findEvent(reader, userId, 'code', code));
  if (!event || !opensEvent(code, event)) throw notFound('code');

  const removal = await reader.db
    .selectFrom('removals')
    .select('user_id')
    .where((eb) => eb.and({ event_id: event.id, user_id: userId }))
    .executeTakeFirst();
  requireNotRemoved(removal !== undefined);
  return event;
}

export function tryCode(context: Context, userId: string, key: EventKey): Promise<EventSummary> {
  return limitFailures(context, WRONG_CODES, userId, () => unlock(context, userId, key));
}

async function stopFollowing(tx: Db, userId: string, eventId: string): Promise<void> {
  await tx
    .deleteFrom('followers')
    .where((eb) => eb.and({ event_id: eventId, user_id: userId }))
    .execute();
}

export async function joinEvent(
  context: Context,
  userId: string,
  key: Required<EventKey>,
  part: 'runner' | 'follower',
): Promise<RaceEvent> {
  await tryCode(context, userId, key);
  return transact(context.db, async (tx) => {
    const reader = { db: tx, now: context.now };
    await lockUser(tx, userId, context.now());
    await lockEvent(tx, key.id);
    const event = await withCourse(tx, await unlock(reader, userId, key));

    if (part === 'runner' && !event.myRun) {
      requireRoomToRegister(event, context.now());
      await insertRun(tx, userId, event, await holdSnapshot(tx, event.course));
      await stopFollowing(tx, userId, event.id);
    } else if (!isMember(event)) {
      await tx.insertInto('followers').values({ event_id: event.id, user_id: userId }).execute();
    }
    return { ...event, ...(await findEvent(reader, userId, 'id', event.id)) };
  });
}

export function leaveEvent({ db, now }: Context, userId: string, eventId: string): Promise<void> {
  return transact(db, async (tx) => {
    await lockEvent(tx, eventId);
    await stopFollowing(tx, userId, eventId);
    const event = await findEvent({ db: tx, now }, userId, 'id', eventId);
    if (!event?.myRun) return;

    const run = await lockRun(tx, userId, event.myRun.id);
    requireNotStarted(run);
    await tx.deleteFrom('participants').where('key', '=', run.key).execute();
    await releaseSnapshot(tx, run.snapshotId);
  });
}

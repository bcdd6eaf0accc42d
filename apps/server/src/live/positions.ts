import type { LivePosition, RunStatus } from '@orienteering/core';
import type { Db } from '../db/tables.ts';

export type EventPosition = LivePosition & { eventId: string };

/** A position can overtake the upload of its run's start. */
export const TRACKED_STATUSES: RunStatus[] = ['registered', 'running'];

/** Keeps each runner's latest position, and gives back those that were news. */
export async function savePositions(db: Db, positions: EventPosition[]): Promise<EventPosition[]> {
  const inTimeOrder = positions.toSorted((a, b) => a.at - b.at);
  const latest = new Map(inTimeOrder.map((position) => [position.participantId, position]));
  if (latest.size === 0) return [];
  const saved = await db
    .insertInto('live_positions')
    .values(
      [...latest.values()].map(({ participantId, lat, lon, at, lastSeq }) => ({
        participant_id: participantId,
        lat,
        lon,
        at,
        last_seq: lastSeq,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column('participant_id')
        .doUpdateSet(({ ref }) => ({
          lat: ref('excluded.lat'),
          lon: ref('excluded.lon'),
          at: ref('excluded.at'),
          last_seq: ref('excluded.last_seq'),
        }))
        .whereRef('live_positions.at', '<=', 'excluded.at'),
    )
    .returning('participant_id')
    .execute();
  return saved.map((row) => latest.get(row.participant_id)!);
}

export function currentPositions(db: Db, eventId: string): Promise<LivePosition[]> {
  return db
    .selectFrom('participants')
    .innerJoin('live_positions', 'participant_id', 'participants.id')
    .select(['participant_id as participantId', 'lat', 'lon', 'at', 'last_seq as lastSeq'])
    .where('event_id', '=', eventId)
    .where('status', 'in', TRACKED_STATUSES)
    .execute();
}

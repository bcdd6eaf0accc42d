import { randomUUID } from 'node:crypto';
import { ApiError, LIMITS, type CourseMap } from '@orienteering/core';
import { lockUser } from '../account/users.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/tables.ts';
import { toCourseMap } from './loadMap.ts';
import { readPictures } from './pictures.ts';
import type { MapRow } from './tables.ts';

export interface MapUpload {
  ownerId: string;
  name: string;
  kmz: Buffer;
}

async function requireRoom(tx: Db, ownerId: string): Promise<void> {
  const kept = await tx
    .selectFrom('maps')
    .select('id')
    .where('owner_id', '=', ownerId)
    .where('status', '!=', 'failed')
    .execute();
  if (kept.length >= LIMITS.mapsPerOwner) {
    const message = `An account holds at most ${LIMITS.mapsPerOwner} maps. Delete one first.`;
    throw new ApiError('conflict', message);
  }
}

/** Checks a KMZ and queues it. Whichever server process is free then tiles it. */
export async function addMap(
  context: Context,
  { ownerId, name, kmz }: MapUpload,
): Promise<CourseMap> {
  await readPictures(kmz);
  const row: MapRow = {
    id: randomUUID(),
    owner_id: ownerId,
    name,
    status: 'processing',
    progress: 0,
    failure: null,
    tile_range: null,
    created_at: context.now(),
  };
  await context.db.transaction().execute(async (tx) => {
    await lockUser(tx, ownerId, row.created_at);
    await requireRoom(tx, ownerId);
    await tx.insertInto('maps').values(row).execute();
    const job = { map_id: row.id, attempt: 0, leased_until: row.created_at };
    await tx.insertInto('map_jobs').values(job).execute();
    await tx.insertInto('map_uploads').values({ map_id: row.id, kmz }).execute();
  });
  return toCourseMap(row);
}

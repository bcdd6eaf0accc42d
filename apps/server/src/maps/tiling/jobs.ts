import type { Context } from '../../context.ts';
import type { Db } from '../../db/tables.ts';
import type { CutTile } from './cutTiles.ts';
import type { TilerOutcome } from './tiler.child.ts';

/** A job whose process has been silent this long is free for another to take. */
export const LEASE_MS = 20_000;

export interface Job {
  mapId: string;
  attempt: number;
}

/** The map was deleted, or another process has taken over. */
export class JobLost extends Error {}

function updateOwn(db: Db, { mapId, attempt }: Job) {
  return db.updateTable('map_jobs').where('map_id', '=', mapId).where('attempt', '=', attempt);
}

/** Of several processes that see the same free job, only one finds its attempt unchanged. */
export async function takeJob({ db, now }: Context): Promise<Job | undefined> {
  const free = await db
    .selectFrom('map_jobs')
    .select(['map_id as mapId', 'attempt'])
    .where('leased_until', '<=', now())
    .orderBy('leased_until')
    .limit(1)
    .executeTakeFirst();
  if (!free) return undefined;
  return updateOwn(db, free)
    .where('leased_until', '<=', now())
    .set({ attempt: free.attempt + 1, leased_until: now() + LEASE_MS })
    .returning(['map_id as mapId', 'attempt'])
    .executeTakeFirst();
}

export async function renewLease({ db, now }: Context, job: Job): Promise<void> {
  await updateOwn(db, job)
    .set({ leased_until: now() + LEASE_MS })
    .returning('map_id')
    .executeTakeFirstOrThrow(() => new JobLost());
}

/** For a server that is shutting down. That is no fault of the map's, so it costs no attempt. */
export async function handBack({ db, now }: Context, job: Job): Promise<void> {
  await updateOwn(db, job)
    .set({ attempt: job.attempt - 1, leased_until: now() })
    .execute();
}

export async function loadUpload(db: Db, { mapId }: Job): Promise<Buffer> {
  const { kmz } = await db
    .selectFrom('map_uploads')
    .select('kmz')
    .where('map_id', '=', mapId)
    .executeTakeFirstOrThrow(() => new JobLost());
  return kmz;
}

/** An earlier attempt may have left some of these tiles, and they come out the same each time. */
export async function saveTiles(context: Context, job: Job, tiles: CutTile[]): Promise<void> {
  const rows = tiles.map(({ z, x, y, image }) => ({ map_id: job.mapId, z, x, y, image }));
  await context.db.transaction().execute(async (tx) => {
    // The map's row is locked before the job's, as deleting a map does, or the two could deadlock.
    const { progress } = tiles.at(-1)!;
    await tx.updateTable('maps').set({ progress }).where('id', '=', job.mapId).execute();
    await renewLease({ ...context, db: tx }, job);
    await tx
      .insertInto('map_tiles')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function endJob(context: Context, job: Job, outcome: TilerOutcome): Promise<void> {
  const result =
    outcome.kind === 'ready'
      ? { progress: 1, tile_range: JSON.stringify(outcome.range) }
      : { failure: outcome.cause };
  await context.db.transaction().execute(async (tx) => {
    await tx
      .updateTable('maps')
      .set({ status: outcome.kind, ...result })
      .where('id', '=', job.mapId)
      .execute();
    await renewLease({ ...context, db: tx }, job);
    await tx.deleteFrom('map_jobs').where('map_id', '=', job.mapId).execute();
    if (outcome.kind === 'failed') {
      await tx.deleteFrom('map_tiles').where('map_id', '=', job.mapId).execute();
    }
  });
}

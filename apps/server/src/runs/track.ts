import { joinChunks, sharedFixes, unpackFixes, type Fix } from '@orienteering/core';
import type { Db } from '../db/tables.ts';
import type { StoredRun } from './store.ts';

/** Chunks past an ended run's count wait for the upload that reopens it. */
function chunksOf(db: Db, { key, ending }: StoredRun) {
  const chunks = db.selectFrom('track_chunks').where('participant_key', '=', key);
  return ending ? chunks.where('chunk_index', '<', ending.chunkCount) : chunks;
}

export async function hasWholeTrack(db: Db, run: StoredRun): Promise<boolean> {
  const chunkCount = run.ending?.chunkCount;
  if (!chunkCount) return chunkCount === 0;
  // A backlog comes in order, so looking for its last chunk saves counting after each one.
  const last = chunksOf(db, run)
    .select('chunk_index')
    .where('chunk_index', '=', chunkCount - 1);
  if (!(await last.executeTakeFirst())) return false;
  const { count } = await chunksOf(db, run)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count === chunkCount;
}

/** The whole recording, as the rules read it. */
export async function loadFixes(db: Db, run: StoredRun): Promise<Fix[]> {
  const chunks = await chunksOf(db, run).select('fixes').orderBy('chunk_index').execute();
  return joinChunks(chunks.map(({ fixes }) => unpackFixes(fixes)));
}

export async function loadSharedTrack(db: Db, run: StoredRun): Promise<Fix[]> {
  return sharedFixes(run, await loadFixes(db, run));
}

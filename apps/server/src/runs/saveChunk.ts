import { packFixes, toStoredChunk, type Fix } from '@orienteering/core';
import type { Db } from '../db/tables.ts';

/** One packed row. A chunk that is already there stays as it is. */
export async function saveChunk(
  tx: Db,
  participantKey: number,
  index: number,
  points: readonly Fix[],
): Promise<void> {
  await tx
    .insertInto('track_chunks')
    .values({
      participant_key: participantKey,
      chunk_index: index,
      fixes: packFixes(toStoredChunk(points)),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

import { packFixes, type Fix } from '@orienteering/core';
import type { Db } from '../db/tables.ts';

/** One packed row, which rounds to the stored precision. A chunk that is already there stays as it is. */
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
      fixes: packFixes(points),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

import type { RunStatus } from '@orienteering/core';
import type { Generated } from 'kysely';
import type { Flag } from '../db/tables.ts';

export interface RunTables {
  participants: {
    /** A short stand-in for `id` in each chunk of track. */
    key: Generated<number>;
    id: string;
    user_id: string;
    /** Null once the event is gone, or the runner removed from it. */
    event_id: string | null;
    event_name: string;
    snapshot_id: string;
    /** Rises whenever the run's line in a results table may have changed. */
    revision: Generated<number>;
    status: RunStatus;
    recording_id: string | null;
    started_at: number | null;
    last_news_at: number;
    outside_window: Flag;
    provisional: Flag;
    review_requested: Flag;
    elapsed_s: number | null;
    points: number | null;
    finish_ms: number | null;
    /** Lower is better; null for a run that earns no rank. */
    rank_key: number | null;
    punch_count: number;
    /** JSON, like all that follow. */
    notes: string;
    grants: string;
    /** The punches as a results table sends them. */
    splits: string;
    punches: string;
    ending: string | null;
  };
  track_chunks: { participant_key: number; chunk_index: number; fixes: Uint8Array };
}

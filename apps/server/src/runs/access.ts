import { requireRunVisible, type EventSummary, type RunViewer } from '@orienteering/core';
import { findEvent, type Reader } from '../events/queries.ts';
import { loadRun, type StoredRun } from './store.ts';

export interface VisibleRun extends RunViewer {
  run: StoredRun;
  role: EventSummary | null;
}

/** A run is for its runner and the people of its event. To anyone else it does not exist. */
export async function requireRun(reader: Reader, userId: string, id: string): Promise<VisibleRun> {
  const run = await loadRun(reader.db, id);
  const role = run.eventId === null ? null : await findEvent(reader, userId, 'id', run.eventId);
  const visible = { run, role, isRunner: run.userId === userId };
  requireRunVisible(visible);
  return visible;
}

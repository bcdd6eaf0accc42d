import type { Flag } from '../db/tables.ts';

export interface EventRow {
  id: string;
  course_id: string;
  owner_id: string;
  name: string;
  code: string;
  opens_at: number;
  closes_at: number;
  live_enabled: Flag;
  created_at: number;
}

export interface EventTables {
  events: EventRow;
  followers: { event_id: string; user_id: string };
  /** People whom the owner has removed since the code was last replaced. */
  removals: { event_id: string; user_id: string };
}

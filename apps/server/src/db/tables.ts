import type { Kysely } from 'kysely';
import type { AuthTables } from '../auth/tables.ts';
import type { BillingTables } from '../billing/tables.ts';
import type { CourseTables } from '../courses/tables.ts';
import type { EventTables } from '../events/tables.ts';
import type { LiveTables } from '../live/tables.ts';
import type { MagicLinkTables } from '../magicLinks/tables.ts';
import type { MapTables } from '../maps/tables.ts';
import type { RunTables } from '../runs/tables.ts';
import type { StravaTables } from '../strava/tables.ts';

/** Both engines take the same values: flags as 0 or 1, times as epoch milliseconds, JSON as text. */
export type Tables = AuthTables &
  MapTables &
  CourseTables &
  EventTables &
  RunTables &
  StravaTables &
  BillingTables &
  MagicLinkTables &
  LiveTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

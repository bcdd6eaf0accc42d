import type { Db } from './db/tables.ts';
import type { Settings } from './settings.ts';

/** Everything that the server takes from outside, so that a test can supply its own. */
export interface Context {
  db: Db;
  settings: Settings;
  now(): number;
}

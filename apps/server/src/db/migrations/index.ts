import type { Migration } from '../migrate.ts';
import { createAccounts } from './001-accounts.ts';
import { createMaps } from './002-maps.ts';
import { createEvents } from './003-events.ts';
import { createRuns } from './004-runs.ts';
import { createStrava } from './005-strava.ts';
import { createBilling } from './006-billing.ts';
import { createMagicLinks } from './007-magicLinks.ts';
import { createLive } from './008-live.ts';

/** Only ever appended to: a database records how many of these it has had. */
export const MIGRATIONS: readonly Migration[] = [
  createAccounts,
  createMaps,
  createEvents,
  createRuns,
  createStrava,
  createBilling,
  createMagicLinks,
  createLive,
];

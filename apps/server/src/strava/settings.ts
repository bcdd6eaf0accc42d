import { z } from 'zod';
import { httpUrlSchema, settingsGroup } from '../settingsGroup.ts';

const group = z.object({
  STRAVA_CLIENT_ID: z.string(),
  STRAVA_CLIENT_SECRET: z.string(),
  /** Encrypts users' tokens in the database. */
  STRAVA_TOKEN_KEY: z.string().min(32),
  // Strava is moving its API to a host of its own, so the operator names both.
  STRAVA_OAUTH_URL: httpUrlSchema,
  STRAVA_API_URL: httpUrlSchema,
});
export type StravaSettings = z.output<typeof group>;

export const stravaSettingsSchema = settingsGroup(group);

import { z } from 'zod';
import { idSchema } from '../fields.ts';
import { userSchema } from './account.ts';
import { acknowledgementSchema, type RouteTable } from './route.ts';

/** The server passes Strava's answer on to a phone at this deep link. */
export const STRAVA_RETURN_LINK = 'gpsorienteering://strava';
/** In a browser, it passes the answer on through this `BroadcastChannel`. */
export const STRAVA_RETURN_CHANNEL = 'strava';

export const stravaRoutes = {
  connectStrava: {
    method: 'POST',
    path: '/strava/connect',
    summary: "The address of Strava's consent page, good for one use",
    body: z.object({ client: z.enum(['phone', 'browser']) }),
    reply: z.object({ url: z.string() }),
  },
  linkStrava: {
    method: 'PUT',
    path: '/strava',
    summary: "Finish connecting with Strava's answer. Only the user who began it can",
    body: z.object({
      state: z.string().max(200),
      code: z.string().max(200),
      scope: z.string().max(500),
    }),
    reply: userSchema,
  },
  uploadToStrava: {
    method: 'POST',
    path: '/strava/upload',
    summary: 'Upload a run. Call again while the activity id is null',
    body: z.object({ participantId: idSchema }),
    reply: z.object({ activityId: z.string().nullable() }),
  },
  disconnectStrava: {
    method: 'DELETE',
    path: '/strava',
    summary: 'Revoke the link',
    reply: acknowledgementSchema,
  },
} as const satisfies RouteTable;

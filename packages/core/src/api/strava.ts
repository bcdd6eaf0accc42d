import { z } from 'zod';
import { idSchema } from '../fields.ts';
import { acknowledgementSchema, type RouteTable } from './route.ts';

export const stravaRoutes = {
  connectStrava: {
    method: 'POST',
    path: '/strava/connect',
    summary: "The address of Strava's consent page, good for one use",
    reply: z.object({ url: z.string() }),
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

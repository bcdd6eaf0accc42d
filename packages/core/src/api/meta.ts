import { z } from 'zod';
import { latLngShape } from '../fields.ts';
import { storeSchema } from './billing.ts';
import { mapSchema, tileRangeSchema } from './maps.ts';
import { acknowledgementSchema, idParams, type RouteTable } from './route.ts';

/** What this server's operator has turned on. */
export const serverInfoSchema = z.object({
  /** Where join links point. */
  publicUrl: z.string(),
  /** Only in demo mode. */
  demo: z.object({ eventCode: z.string(), centre: z.object(latLngShape) }).nullable(),
  baseLayer: tileRangeSchema.extend({ attribution: z.string() }).nullable(),
  magicLinks: z.boolean(),
  strava: z.boolean(),
  stores: z.array(storeSchema),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const metaRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers while the server can reach its database',
    public: true,
    reply: acknowledgementSchema,
  },
  getServerInfo: {
    method: 'GET',
    path: '/info',
    summary: 'What this server offers',
    public: true,
    reply: serverInfoSchema,
  },
  getDemoQrCodes: {
    method: 'GET',
    path: '/demo/courses/:id/qr-codes',
    summary: "In demo mode only: a course's QR codes in order, for the simulated runner to scan",
    params: idParams,
    reply: z.object({ codes: z.array(z.string()) }),
  },
  addDemoMap: {
    method: 'POST',
    path: '/demo/map',
    summary: "In demo mode only: add the practice park's map to the user's own",
    reply: mapSchema,
  },
} as const satisfies RouteTable;

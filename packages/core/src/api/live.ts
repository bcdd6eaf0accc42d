import { z } from 'zod';
import { idSchema, instantSchema, latLngShape } from '../fields.ts';

export const LIVE_SOCKET_PATH = '/live';
export const LIVE_INTERVAL_MS = 5000;
export const LIVE_STALE_MS = 60_000;

export const livePositionSchema = z.object({
  participantId: idSchema,
  ...latLngShape,
  at: instantSchema,
  /** The last control punched; 0 before the first. */
  lastSeq: z.int().min(0),
});
export type LivePosition = z.infer<typeof livePositionSchema>;

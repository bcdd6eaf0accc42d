import { z } from 'zod';
import { idSchema, instantSchema, latLngShape } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { errorReplySchema } from './errors.ts';

export const LIVE_SOCKET_PATH = '/live';
export const LIVE_INTERVAL_MS = 5000;
export const LIVE_BATCH_MS = 250;
export const LIVE_STALE_MS = 60_000;
/** The server sends something at least this often, so that a client can tell a dead socket. */
export const LIVE_HEARTBEAT_MS = 20_000;

export const livePositionSchema = z.object({
  participantId: idSchema,
  ...latLngShape,
  /** When the fix was taken, by the server's clock as the phone knows it. */
  at: instantSchema,
  /** The last control punched; 0 before the first. */
  lastSeq: z.int().min(0).max(LIMITS.controlsPerCourse),
});
export type LivePosition = z.infer<typeof livePositionSchema>;

/**
 * One to a frame. `authenticate` comes first, since browsers cannot set a socket's headers and
 * addresses get logged. The rest wait for `ready`.
 */
export const liveClientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string().max(200) }),
  z.object({ type: z.literal('subscribe'), eventId: idSchema }),
  livePositionSchema.extend({ type: z.literal('position') }),
]);
export type LiveClientMessage = z.infer<typeof liveClientMessageSchema>;

const liveServerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  /** The event's current positions follow in the same frame. */
  z.object({ type: z.literal('subscribed'), eventId: idSchema }),
  livePositionSchema.extend({ type: z.literal('position') }),
  /** The server closes the socket after it. */
  errorReplySchema.extend({ type: z.literal('refused') }),
]);
export type LiveServerMessage = z.infer<typeof liveServerMessageSchema>;

/** Each frame from the server is a batch. An empty one is a heartbeat. */
export const liveBatchSchema = z.array(liveServerMessageSchema);

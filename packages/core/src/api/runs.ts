import { z } from 'zod';
import { COURSE_TYPES, LARGEST_PUNCH_RADIUS_M, raceCourseSchema } from '../course/schema.ts';
import { idSchema, instantSchema, latLngShape } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { WORST_USABLE_ACCURACY_M } from '../race/fix.ts';
import { nearMissSchema } from '../race/nearMiss.ts';
import { runNoteSchema } from '../race/notes.ts';
import { mapSchema } from './maps.ts';
import { acknowledgementSchema, idParams, type RouteTable } from './route.ts';

export const runStatusSchema = z.enum(['registered', 'running', 'finished', 'mispunch', 'dnf']);
export type RunStatus = z.infer<typeof runStatusSchema>;

/** Milliseconds since Start, on the race clock. */
const raceTimeSchema = z.int().min(0).max(LIMITS.raceMs, 'A race lasts at most 48 hours.');
const seqSchema = z.int().min(1).max(LIMITS.controlsPerCourse);

const standingShape = {
  /** The participant's id. */
  id: idSchema,
  userId: idSchema,
  displayName: z.string(),
  status: runStatusSchema,
  startedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  elapsedS: z.int().nullable(),
  points: z.int().nullable(),
  rank: z.int().nullable(),
  /** The run has ended, but the server has yet to get and check its whole track. */
  provisional: z.boolean(),
  /** The organiser has granted a control. */
  adjusted: z.boolean(),
  notes: z.array(runNoteSchema),
};

export const resultSchema = z.object({
  ...standingShape,
  /** `[seq, seconds since Start]` in punching order, kept short for tables of thousands. */
  splits: z.array(z.tuple([z.int(), z.int()])),
});
export type Result = z.infer<typeof resultSchema>;

/** Null once the organiser has deleted their account or removed the runner. */
const eventShape = { eventId: idSchema.nullable(), eventName: z.string() };

const runSummarySchema = z.object({
  ...standingShape,
  ...eventShape,
  courseType: z.enum(COURSE_TYPES),
  controlCount: z.int(),
  punchCount: z.int(),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

const runSchema = z.object({
  ...standingShape,
  ...eventShape,
  course: raceCourseSchema,
  map: mapSchema.nullable(),
  punches: z.array(
    z.object({
      seq: z.int(),
      atMs: z.int(),
      method: z.enum(['gps', 'qr', 'review']),
      distanceM: z.number().nullable(),
    }),
  ),
  reviewRequested: z.boolean(),
  /** Only ever shown to the runner. */
  stravaActivityId: z.string().nullable(),
});
export type Run = z.infer<typeof runSchema>;

const reviewSchema = z.object({
  nearMisses: z.array(nearMissSchema),
  /** The near misses that have been granted, as they stood at the time. */
  grants: z.array(nearMissSchema),
});
export type Review = z.infer<typeof reviewSchema>;

const trackPointSchema = z.object({
  atMs: raceTimeSchema,
  ...latLngShape,
  accuracyM: z.number().min(0).max(WORST_USABLE_ACCURACY_M),
  mocked: z.boolean().optional(),
});

/** Made by the phone at Start, so that a second phone's uploads are told apart. */
const recordingShape = { recordingId: idSchema };

/** Ten fixes a second for the longest race. */
const MOST_CHUNKS = LIMITS.raceMs / 100 / LIMITS.pointsPerChunk;
export const MOST_RUNNER_ACTIONS = 5000;
const qrTextSchema = z.string().max(150);

/** Sent again with a higher `chunkCount` when fixes from before the tap turn up after it. */
const runEndSchema = z.object({
  ...recordingShape,
  endedAtMs: raceTimeSchema,
  /** The phone's finish time, shown as provisional until the track is in. */
  finishMs: raceTimeSchema.nullable(),
  chunkCount: z.int().min(0).max(MOST_CHUNKS),
  actions: z
    .array(
      z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('scan'), atMs: raceTimeSchema, text: qrTextSchema }),
        z.object({ kind: z.literal('keepGoing'), atMs: raceTimeSchema }),
      ]),
    )
    .max(MOST_RUNNER_ACTIONS),
});
export type RunEnd = z.infer<typeof runEndSchema>;

const punchUploadSchema = z.object({
  ...recordingShape,
  controlId: idSchema,
  atMs: raceTimeSchema,
  method: z.enum(['gps', 'qr']),
  distanceM: z.number().min(0).max(LARGEST_PUNCH_RADIUS_M).nullable(),
  /** With `qr`: what was scanned. The server checks its secret. */
  qrText: qrTextSchema.optional(),
});
export type PunchUpload = z.infer<typeof punchUploadSchema>;

const trackSchema = z.object({
  lengthM: z.int(),
  points: z.array(z.tuple([z.int(), z.number(), z.number()])),
});
export type Track = z.infer<typeof trackSchema>;

const upload = <Path extends string, Body extends z.ZodType>(
  path: Path,
  summary: string,
  body: Body,
) =>
  ({
    method: 'POST',
    path,
    summary,
    params: idParams,
    body,
    reply: acknowledgementSchema,
  }) as const;

const grantParams = idParams.extend({ seq: z.coerce.number<number>().pipe(seqSchema) });

export const runRoutes = {
  startRun: upload(
    '/participants/:id/start',
    'Report a start, at any later time. The first recording to arrive wins',
    z.object({ ...recordingShape, startedAt: instantSchema }),
  ),
  uploadPunch: upload(
    '/participants/:id/punches',
    'Report a punch. A control that is already punched gives 409 `duplicate_punch`',
    punchUploadSchema,
  ),
  uploadTrack: upload(
    '/participants/:id/track',
    'Store one chunk of track. Chunks may come in any order, and more than once',
    z.object({
      ...recordingShape,
      index: z
        .int()
        .min(0)
        .max(MOST_CHUNKS - 1),
      points: z
        .array(trackPointSchema)
        .min(1)
        .max(LIMITS.pointsPerChunk, `A chunk holds at most ${LIMITS.pointsPerChunk} points.`),
    }),
  ),
  finishRun: upload('/participants/:id/finish', 'Report the finish', runEndSchema),
  quitRun: upload('/participants/:id/quit', 'Report that the runner gave up', runEndSchema),
  listMyRuns: {
    method: 'GET',
    path: '/me/runs',
    summary: "The user's started runs, latest first",
    reply: z.object({ runs: z.array(runSummarySchema) }),
  },
  getRun: {
    method: 'GET',
    path: '/participants/:id',
    summary: 'A run with its course and punches',
    params: idParams,
    reply: runSchema,
  },
  getTrack: {
    method: 'GET',
    path: '/participants/:id/track',
    summary: 'The cleaned track up to the finish, as `[atMs, lat, lon]`',
    params: idParams,
    reply: trackSchema,
  },
  getReview: {
    method: 'GET',
    path: '/participants/:id/review',
    summary: "A run's near misses and grants, for its runner and the event's owner",
    params: idParams,
    reply: reviewSchema,
  },
  requestReview: {
    method: 'POST',
    path: '/participants/:id/review',
    summary: 'Ask the owner to look at the missed controls',
    params: idParams,
    reply: acknowledgementSchema,
  },
  dismissReview: {
    method: 'DELETE',
    path: '/participants/:id/review',
    summary: 'Mark the request as dealt with',
    params: idParams,
    reply: acknowledgementSchema,
  },
  grantControl: {
    method: 'PUT',
    path: '/participants/:id/grants/:seq',
    summary: 'Grant a near miss and rerun the rules',
    params: grantParams,
    reply: reviewSchema,
  },
  undoGrant: {
    method: 'DELETE',
    path: '/participants/:id/grants/:seq',
    summary: 'Take a grant back and rerun the rules',
    params: grantParams,
    reply: reviewSchema,
  },
} as const satisfies RouteTable;

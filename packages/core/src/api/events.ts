import { z } from 'zod';
import { COURSE_TYPES, raceCourseSchema } from '../course/schema.ts';
import { normaliseEventCode } from '../events/code.ts';
import { idSchema, instantSchema, nameSchema } from '../fields.ts';
import { sketchSchema } from './courses.ts';
import { mapSchema } from './maps.ts';
import { acknowledgementSchema, idParams, type RouteTable } from './route.ts';
import { resultSchema, runStatusSchema } from './runs.ts';

/** What anyone with the code may see: nothing of where the controls are. */
export const eventPreviewSchema = z.object({
  id: idSchema,
  name: z.string(),
  code: z.string(),
  ownerName: z.string(),
  courseType: z.enum(COURSE_TYPES),
  controlCount: z.int(),
  lengthM: z.int(),
  opensAt: instantSchema,
  closesAt: instantSchema,
  liveEnabled: z.boolean(),
  /** The viewer's part in it. An owner may run as well. */
  isOwner: z.boolean(),
  isFollower: z.boolean(),
  myRun: z.object({ id: idSchema, status: runStatusSchema }).nullable(),
});
export type EventPreview = z.infer<typeof eventPreviewSchema>;

export const eventSummarySchema = eventPreviewSchema.extend({
  courseId: idSchema,
  ownerId: idSchema,
  runnerCount: z.int(),
  sketch: sketchSchema,
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

/** All that a phone needs to start the event offline. */
export const eventSchema = eventSummarySchema.extend({
  course: raceCourseSchema,
  map: mapSchema.nullable(),
});
export type RaceEvent = z.infer<typeof eventSchema>;

export const eventPersonSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** Null for a follower. */
  run: z
    .object({
      id: idSchema,
      status: runStatusSchema,
      startedAt: instantSchema.nullable(),
      punchCount: z.int(),
      reviewRequested: z.boolean(),
    })
    .nullable(),
});
export type EventPerson = z.infer<typeof eventPersonSchema>;

export const eventSettingsSchema = z
  .object({
    name: nameSchema(60),
    opensAt: instantSchema,
    closesAt: instantSchema,
    liveEnabled: z.boolean().default(false),
  })
  .refine(({ opensAt, closesAt }) => closesAt > opensAt, {
    path: ['closesAt'],
    message: 'The window must close after it opens.',
  });
export type EventSettings = z.infer<typeof eventSettingsSchema>;

const changeTo = <Path extends string>(path: Path, summary: string) =>
  ({ method: 'POST', path, summary, params: idParams, reply: eventSchema }) as const;

/** An event's id is no key to it, so that replacing the code really shuts the door. */
const codeBody = z.object({ code: z.string().max(40).overwrite(normaliseEventCode) });

export const eventRoutes = {
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'The events that the user owns, runs or follows',
    reply: z.object({ events: z.array(eventSummarySchema) }),
  },
  publishEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Publish a course as an event. Repeating an `id` gives back the same event',
    body: eventSettingsSchema.safeExtend({ courseId: idSchema, id: z.uuid().optional() }),
    reply: eventSchema,
  },
  findEventByCode: {
    method: 'GET',
    path: '/events/by-code/:code',
    summary: "An event's card",
    params: codeBody,
    reply: eventPreviewSchema,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'An event with its course, for its owner, runners and followers',
    params: idParams,
    reply: eventSchema,
  },
  updateEvent: {
    method: 'PUT',
    path: '/events/:id',
    summary: "Change an event's name, window or live tracking",
    params: idParams,
    body: eventSettingsSchema,
    reply: eventSchema,
  },
  closeEvent: changeTo('/events/:id/close', 'Close the start window now'),
  replaceEventCode: changeTo('/events/:id/code', 'Replace the code; the old one stops working'),
  register: { ...changeTo('/events/:id/register', 'Register to run'), body: codeBody },
  follow: { ...changeTo('/events/:id/follow', 'Follow without running'), body: codeBody },
  leaveEvent: {
    method: 'DELETE',
    path: '/events/:id/register',
    summary: 'Withdraw before starting, or stop following',
    params: idParams,
    reply: acknowledgementSchema,
  },
  listEventPeople: {
    method: 'GET',
    path: '/events/:id/people',
    summary: 'Who has registered, is still out, has finished or follows; for the owner',
    params: idParams,
    reply: z.object({ people: z.array(eventPersonSchema) }),
  },
  removeEventPerson: {
    method: 'DELETE',
    path: '/events/:id/people/:userId',
    summary: 'Remove a person and their result. They keep their run in their own history',
    params: idParams.extend({ userId: idSchema }),
    reply: acknowledgementSchema,
  },
  getResults: {
    method: 'GET',
    path: '/events/:id/results',
    summary: 'Every run that has started, in table order',
    params: idParams,
    reply: z.object({ results: z.array(resultSchema) }),
  },
} as const satisfies RouteTable;

import { z } from 'zod';
import { courseDraftSchema, courseSchema } from '../course/schema.ts';
import { idSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { acknowledgementSchema, idParams, type RouteTable } from './route.ts';

/** A few dozen `[lat, lon]` points at most, from start to finish, for a thumbnail. */
export const sketchSchema = z.array(z.tuple([z.number(), z.number()]));
export type Sketch = z.infer<typeof sketchSchema>;

export const courseSummarySchema = courseSchema
  .pick({ id: true, name: true, type: true, status: true, locked: true, updatedAt: true })
  .extend({ controlCount: z.int(), lengthM: z.int(), eventCount: z.int(), sketch: sketchSchema });
export type CourseSummary = z.infer<typeof courseSummarySchema>;

/** With an id of the caller's choosing, a repeated request gives back the same course. */
const newCourseSchema = courseDraftSchema.safeExtend({ id: z.uuid().optional() });

export const courseRoutes = {
  listCourses: {
    method: 'GET',
    path: '/courses',
    summary: "The user's courses, latest change first",
    reply: z.object({ courses: z.array(courseSummarySchema) }),
  },
  createCourse: {
    method: 'POST',
    path: '/courses',
    summary: 'Save a new draft',
    body: newCourseSchema,
    reply: courseSchema,
  },
  importCourses: {
    method: 'POST',
    path: '/courses/import',
    summary: 'Save several new drafts: all of them or none',
    body: z.object({
      courses: z
        .array(newCourseSchema)
        .min(1)
        .max(LIMITS.coursesPerImport, `Import at most ${LIMITS.coursesPerImport} courses at once.`),
    }),
    reply: z.object({ ids: z.array(idSchema) }),
  },
  getCourse: {
    method: 'GET',
    path: '/courses/:id',
    summary: "One of the user's courses",
    params: idParams,
    reply: courseSchema,
  },
  updateCourse: {
    method: 'PUT',
    path: '/courses/:id',
    summary: 'Save over the given version of a course',
    params: idParams,
    body: courseDraftSchema.safeExtend({ version: z.int() }),
    reply: courseSchema,
  },
  deleteCourse: {
    method: 'DELETE',
    path: '/courses/:id',
    summary: 'Delete a course that was never published',
    params: idParams,
    reply: acknowledgementSchema,
  },
  duplicateCourse: {
    method: 'POST',
    path: '/courses/:id/duplicate',
    summary: 'Copy a course as a draft with new QR secrets. One `copyId` makes one copy',
    params: idParams,
    body: z.object({ copyId: z.uuid().optional(), archiveOriginal: z.boolean().default(false) }),
    reply: courseSchema,
  },
  archiveCourse: {
    method: 'POST',
    path: '/courses/:id/archive',
    summary: 'Archive a course and close its events to new starts',
    params: idParams,
    reply: courseSchema,
  },
  restoreCourse: {
    method: 'POST',
    path: '/courses/:id/restore',
    summary: 'Take a course out of the archive',
    params: idParams,
    reply: courseSchema,
  },
} as const satisfies RouteTable;

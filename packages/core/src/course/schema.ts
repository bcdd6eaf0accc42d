import { z } from 'zod';
import { idSchema, instantSchema, latLngShape, nameSchema, wholeNumberSchema } from '../fields.ts';
import { distanceM } from '../geo/distance.ts';
import { LIMITS } from '../limits.ts';

export const COURSE_TYPES = ['standard', 'freeOrder', 'rogaining', 'scatter'] as const;
export const PUNCH_METHODS = ['gps', 'qr', 'both'] as const;
export const DEFAULT_PUNCH_RADIUS_M = 15;
export const LARGEST_PUNCH_RADIUS_M = 50;
export const DEFAULT_CONTROL_POINTS = 10;
export const MOST_CONTROL_POINTS = 1000;
export const COURSE_NAME_MAX_LENGTH = 60;

const controlShape = {
  code: z.string().regex(/^\d{3}$/, 'A code has three digits.'),
  ...latLngShape,
  points: wholeNumberSchema(0, MOST_CONTROL_POINTS).default(DEFAULT_CONTROL_POINTS),
};

const settingsShape = {
  name: nameSchema(COURSE_NAME_MAX_LENGTH),
  type: z.enum(COURSE_TYPES).default('standard'),
  punchMethod: z.enum(PUNCH_METHODS).default('gps'),
  punchRadiusM: wholeNumberSchema(5, LARGEST_PUNCH_RADIUS_M).default(DEFAULT_PUNCH_RADIUS_M),
  start: z.object(latLngShape, 'Place the start on the map.'),
  finish: z.object(latLngShape, 'Place the finish on the map.'),
  timeLimitMin: wholeNumberSchema(1, LIMITS.raceMs / 60_000)
    .nullable()
    .default(null),
  penaltyPerMin: wholeNumberSchema(0, 1000).nullable().default(null),
  requiredCount: wholeNumberSchema(1, LIMITS.controlsPerCourse).nullable().default(null),
  /** The organiser's own map, if the course has one. */
  mapId: idSchema.nullable().default(null),
};

const uncheckedDraftSchema = z.object({
  ...settingsShape,
  /** In course order. A control that keeps its id keeps its printed QR code. */
  controls: z
    .array(z.object({ id: idSchema.optional(), ...controlShape }))
    .min(1, 'Add at least one control.')
    .max(LIMITS.controlsPerCourse, `A course has at most ${LIMITS.controlsPerCourse} controls.`),
});
export type CourseDraft = z.output<typeof uncheckedDraftSchema>;

type Complain = (path: (string | number)[], message: string) => void;

function checkTypeFields(course: CourseDraft, complain: Complain): void {
  if (course.type === 'rogaining') {
    if (course.timeLimitMin === null) complain(['timeLimitMin'], 'Enter a time limit.');
    if (course.penaltyPerMin === null) complain(['penaltyPerMin'], 'Enter a penalty, or 0.');
  }
  const { requiredCount, controls } = course;
  if (course.type === 'scatter' && (requiredCount === null || requiredCount > controls.length)) {
    complain(['requiredCount'], `Enter a number from 1 to ${Math.max(1, controls.length)}.`);
  }
}

export const SAME_PLACE_M = 1;

function checkRevisits({ type, controls }: CourseDraft, complain: Complain): void {
  const firstVisits = new Map<string, (typeof controls)[number]>();
  const ids = new Set<string>();
  controls.forEach((control, index) => {
    const { id, code } = control;
    if (id && ids.has(id)) complain(['controls', index, 'id'], 'Two controls share this id.');
    if (id) ids.add(id);

    const first = firstVisits.get(code);
    const path = ['controls', index, 'code'];
    if (!first) firstVisits.set(code, control);
    else if (distanceM(first, control) > SAME_PLACE_M) {
      complain(path, `Code ${code} is already used at another place.`);
    } else if (type !== 'standard') {
      complain(path, 'Only a standard course can visit a control twice.');
    } else if (controls[index - 1]!.code === code) {
      complain(path, 'A course cannot visit a control twice in a row.');
    }
  });
}

/** What an owner saves. The editor and the server both check with this. */
export const courseDraftSchema = uncheckedDraftSchema.superRefine((course, context) => {
  const complain: Complain = (path, message) => context.addIssue({ code: 'custom', path, message });
  checkTypeFields(course, complain);
  checkRevisits(course, complain);
});

const savedControlShape = { id: idSchema, seq: z.int(), ...controlShape };

/** A course as its owner sees it. It holds the QR secrets, so nobody else may. */
export const courseSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ...settingsShape,
  controls: z.array(z.object({ ...savedControlShape, qrSecret: z.string() })),
  status: z.enum(['draft', 'published', 'archived']),
  /** Rises with each save, so that a save over another device's is caught. */
  version: z.int(),
  /** Someone has registered for one of its events, so it can no longer be edited. */
  locked: z.boolean(),
  updatedAt: instantSchema,
});
export type Course = z.infer<typeof courseSchema>;
export type Control = Course['controls'][number];
export type CourseType = Course['type'];

/** A course as runners get it: enough to check a scan offline, and not enough to forge one. */
export const raceCourseSchema = z.object({
  id: idSchema,
  ...settingsShape,
  controls: z.array(z.object({ ...savedControlShape, qrHash: z.string() })),
});
export type RaceCourse = z.infer<typeof raceCourseSchema>;
export type RaceControl = RaceCourse['controls'][number];

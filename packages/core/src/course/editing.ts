import { z } from 'zod';
import { latLngShape } from '../fields.ts';
import type { LatLng } from '../geo/distance.ts';
import { LIMITS } from '../limits.ts';
import { COURSE_TYPES, courseDraftSchema, PUNCH_METHODS } from './schema.ts';
import { DEFAULT_CONTROL_POINTS, DEFAULT_PUNCH_RADIUS_M } from './schema.ts';
import type { CourseType } from './schema.ts';

const typedNumber = z.number().nullable();

/** A course while it is being set: parts may be missing, and a field may hold any number. */
export const workingCourseSchema = z.object({
  name: z.string(),
  type: z.enum(COURSE_TYPES),
  punchMethod: z.enum(PUNCH_METHODS),
  punchRadiusM: typedNumber,
  start: z.object(latLngShape).nullable(),
  finish: z.object(latLngShape).nullable(),
  timeLimitMin: typedNumber,
  penaltyPerMin: typedNumber,
  requiredCount: typedNumber,
  mapId: z.string().nullable(),
  controls: z.array(
    z.object({ id: z.string(), code: z.string(), ...latLngShape, points: z.number() }),
  ),
});
export type WorkingCourse = z.infer<typeof workingCourseSchema>;
export type WorkingControl = WorkingCourse['controls'][number];

/** The start, the finish, or a control by its index. */
export type EditTarget = 'start' | 'finish' | number;

const FIRST_CODE = 101;
const LAST_CODE = 999;

export function emptyCourse(name: string): WorkingCourse {
  return {
    name,
    type: 'standard',
    punchMethod: 'gps',
    punchRadiusM: DEFAULT_PUNCH_RADIUS_M,
    start: null,
    finish: null,
    timeLimitMin: null,
    penaltyPerMin: null,
    requiredCount: null,
    mapId: null,
    controls: [],
  };
}

/** What stops a course from being saved, by a path such as `controls.2.code`. */
export function courseProblems(course: unknown): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const { path, message } of courseDraftSchema.safeParse(course).error?.issues ?? []) {
    problems[path.join('.')] ??= message;
  }
  return problems;
}

export function positionOf(course: WorkingCourse, point: EditTarget): LatLng | null {
  return typeof point === 'number' ? (course.controls[point] ?? null) : course[point];
}

export function finishesAtStart({ start, finish }: WorkingCourse): boolean {
  return start?.lat === finish?.lat && start?.lon === finish?.lon;
}

/** Counts on from the highest code, so that a gap left by a deletion is not filled by surprise. */
function nextCode({ controls }: WorkingCourse): string {
  const used = new Set(controls.map(({ code }) => Number(code)));
  let code = Math.max(FIRST_CODE - 1, ...used) + 1;
  if (code > LAST_CODE) code = FIRST_CODE;
  while (used.has(code)) code++;
  return String(code);
}

function toStoredPrecision({ lat, lon }: LatLng): LatLng {
  const round = (degrees: number): number => Math.round(degrees * 1e6) / 1e6 + 0;
  return { lat: round(lat), lon: round(lon - 360 * Math.round(lon / 360)) };
}

export function isFull({ controls }: WorkingCourse): boolean {
  return controls.length >= LIMITS.controlsPerCourse;
}

function withControlAt(course: WorkingCourse, index: number, added: WorkingControl): WorkingCourse {
  if (isFull(course)) return course;
  const { controls } = course;
  return { ...course, controls: [...controls.slice(0, index), added, ...controls.slice(index)] };
}

/** Adds a new place before the control at `index`, or at the end. */
export function addControl(
  course: WorkingCourse,
  id: string,
  at: LatLng,
  index = course.controls.length,
): WorkingCourse {
  const added = { id, code: nextCode(course), ...toStoredPrecision(at) };
  return withControlAt(course, index, { ...added, points: DEFAULT_CONTROL_POINTS });
}

export function canRevisit(course: WorkingCourse, index: number): boolean {
  const { type, controls } = course;
  return type === 'standard' && !isFull(course) && controls.at(-1)?.code !== controls[index]?.code;
}

/** Adds another visit to a control at the end of the course. */
export function revisitControl(course: WorkingCourse, id: string, index: number): WorkingCourse {
  if (!canRevisit(course, index)) return course;
  return withControlAt(course, course.controls.length, { ...course.controls[index]!, id });
}

/** Changes every visit to the control's place. */
export function changePlace(
  course: WorkingCourse,
  index: number,
  change: Partial<Omit<WorkingControl, 'id'>>,
): WorkingCourse {
  const { code } = course.controls[index]!;
  const controls = course.controls.map((visit) =>
    visit.code === code ? { ...visit, ...change } : visit,
  );
  return { ...course, controls };
}

/** A finish that shares the start's spot goes with it. Moving the finish parts the two. */
export function movePoint(course: WorkingCourse, point: EditTarget, to: LatLng): WorkingCourse {
  const at = toStoredPrecision(to);
  if (typeof point === 'number') return changePlace(course, point, at);
  if (point === 'start' && finishesAtStart(course)) return { ...course, start: at, finish: at };
  return { ...course, [point]: at };
}

/** Two visits to one place that the removal brings together become one. */
export function removeControl(course: WorkingCourse, index: number): WorkingCourse {
  const { controls } = course;
  const closesLoop = index > 0 && controls[index - 1]!.code === controls[index + 1]?.code;
  const resumeAt = index + (closesLoop ? 2 : 1);
  return { ...course, controls: [...controls.slice(0, index), ...controls.slice(resumeAt)] };
}

export function reorderControl(course: WorkingCourse, from: number, to: number): WorkingCourse {
  if (from === to || !course.controls[to]) return course;
  const controls = course.controls.filter((_, index) => index !== from);
  controls.splice(to, 0, course.controls[from]!);
  return { ...course, controls };
}

export function withoutRevisits<Course extends { controls: { code: string }[] }>(
  course: Course,
): Course {
  const seen = new Set<string>();
  return {
    ...course,
    controls: course.controls.filter(({ code }) => !seen.has(code) && seen.add(code)),
  };
}

type TypeFields = Pick<WorkingCourse, 'type' | 'timeLimitMin' | 'penaltyPerMin' | 'requiredCount'>;

/** Gives the new type's fields usual values to start from, and clears those of other types. */
export function withType<Course extends TypeFields & { controls: unknown[] }>(
  course: Course,
  type: CourseType,
): Course {
  const mostControls = Math.max(1, Math.round(course.controls.length * 0.75));
  return {
    ...course,
    type,
    timeLimitMin: type === 'rogaining' ? (course.timeLimitMin ?? 60) : null,
    penaltyPerMin: type === 'rogaining' ? (course.penaltyPerMin ?? 10) : null,
    requiredCount: type === 'scatter' ? (course.requiredCount ?? mostControls) : null,
  };
}

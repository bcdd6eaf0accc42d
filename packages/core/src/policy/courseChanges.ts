import { ApiError } from '../api/errors.ts';
import { COURSE_NAME_MAX_LENGTH, type Course, type CourseDraft } from '../course/schema.ts';
import { sealControls, type RandomSource } from '../course/secrets.ts';

export function newCourse(
  draft: CourseDraft & { id?: string },
  ownerId: string,
  random: RandomSource,
  now: number,
): Course {
  return {
    ...draft,
    id: draft.id ?? random.id(),
    ownerId,
    controls: sealControls(draft.controls, [], random),
    status: 'draft',
    version: 1,
    locked: false,
    updatedAt: now,
  };
}

export function editedCourse(
  course: Course,
  draft: CourseDraft & { version: number },
  random: RandomSource,
  now: number,
): Course {
  if (course.locked) {
    throw new ApiError(
      'course_locked',
      'Runners have registered. Duplicate the course to edit it.',
    );
  }
  if (draft.version !== course.version) {
    throw new ApiError('stale_version', 'This course has been changed on another device.');
  }
  const controls = sealControls(draft.controls, course.controls, random);
  return { ...course, ...draft, controls, version: course.version + 1, updatedAt: now };
}

export function restoredCourse(course: Course, eventCount: number, now: number): Course {
  return { ...course, status: eventCount > 0 ? 'published' : 'draft', updatedAt: now };
}

const COPY_SUFFIX = ' (copy)';

/** Its controls have no ids, so that saving it makes new ones with new secrets. */
export function draftCopyOf(course: Course, id?: string): CourseDraft & { id?: string } {
  const stem = course.name.slice(0, COURSE_NAME_MAX_LENGTH - COPY_SUFFIX.length);
  return {
    ...course,
    id,
    name: stem.replace(/\p{Cs}$/u, '') + COPY_SUFFIX,
    controls: course.controls.map(({ code, lat, lon, points }) => ({ code, lat, lon, points })),
  };
}

export function requireNeverPublished(eventCount: number): void {
  if (eventCount > 0) throw new ApiError('conflict', 'This course has events. Archive it instead.');
}

export function idTaken(): ApiError {
  return new ApiError('conflict', 'This id cannot be used. Choose a new one.');
}

import { isApiError, workingCourseSchema } from '@orienteering/core';
import type { Api, Course, CourseDraft } from '@orienteering/core';

/** The server holds a version that this device has not seen. */
export class NewerVersionError extends Error {
  readonly newer: Course;

  constructor(newer: Course) {
    super('The course was saved on another device.');
    this.newer = newer;
  }
}

export function isSameCourse(a: CourseDraft, b: CourseDraft): boolean {
  const textOf = (course: CourseDraft): string => JSON.stringify(workingCourseSchema.parse(course));
  return textOf(a) === textOf(b);
}

/**
 * Safe to repeat after a reply that never came. `version` is null for a first save. `unanswered`
 * holds the drafts tried since the last save, any of which the server may have stored.
 */
export async function saveCourse(
  api: Api,
  id: string,
  version: number | null,
  draft: CourseDraft,
  unanswered: readonly CourseDraft[] = [],
): Promise<Course> {
  const params = { id };
  if (version === null) {
    const created = await api.createCourse({ body: { ...draft, id } });
    // A repeated create answers with what the first one stored, which may lack later edits.
    if (isSameCourse(created, draft)) return created;
    return api.updateCourse({ params, body: { ...draft, version: created.version } });
  }

  try {
    return await api.updateCourse({ params, body: { ...draft, version } });
  } catch (error) {
    if (isApiError(error, 'not_found')) return saveCourse(api, id, null, draft);
    if (!isApiError(error, 'stale_version')) throw error;
    const newer = await api.getCourse({ params });
    if (isSameCourse(newer, draft)) return newer;
    if (!unanswered.some((own) => isSameCourse(newer, own))) throw new NewerVersionError(newer);
    return saveCourse(api, id, newer.version, draft);
  }
}

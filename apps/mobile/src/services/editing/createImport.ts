import type { Api, CourseDraft } from '@orienteering/core';
import { isSameCourse, saveCourse } from './saveCourse';

type NewCourse = CourseDraft & { id: string };

/** One file's import, which is safe to repeat after a reply that never came. It gives the ids. */
export function createImport(api: Api): (courses: NewCourse[]) => Promise<string[]> {
  const tried: NewCourse[] = [];
  return async (courses) => {
    // The server keeps what an earlier try stored, which may lack later edits.
    const edited = courses.filter((course) =>
      tried.some((earlier) => earlier.id === course.id && !isSameCourse(earlier, course)),
    );
    tried.push(...courses);
    const { ids } = await api.importCourses({ body: { courses } });
    for (const course of edited) await saveCourse(api, course.id, null, course);
    return ids;
  };
}

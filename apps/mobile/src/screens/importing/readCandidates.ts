import { LIMITS, type WorkingCourse } from '@orienteering/core';
import { readCourseFile } from '@orienteering/core/formats';
import { randomUUID } from 'expo-crypto';
import { pickFile } from '../../services/pickFile';

/** A course in a file. It has its id already, so that an import can be repeated. */
export interface Candidate {
  id: string;
  course: WorkingCourse;
  chosen: boolean;
}

export interface ImportPreview {
  fileName: string;
  notes: string[];
  candidates: Candidate[];
}

/** Asks for a file and reads it, choosing as many courses as may be imported at once. */
export async function readCandidates(mostAtOnce: number): Promise<ImportPreview | null> {
  const file = await pickFile(LIMITS.courseFileBytes);
  if (!file) return null;
  const { courses, notes } = readCourseFile(file.bytes, file.name);
  const candidates = courses.map((course, index) => ({
    id: randomUUID(),
    course: { ...course, controls: course.controls.map((each) => ({ ...each, id: randomUUID() })) },
    chosen: index < mostAtOnce,
  }));
  return { fileName: file.name, notes, candidates };
}

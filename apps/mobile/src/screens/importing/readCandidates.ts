import { LIMITS, type WorkingCourse } from '@orienteering/core';
import { readCourseFile } from '@orienteering/core/formats';
import { randomUUID } from 'expo-crypto';
import { pickFile } from '../../services/pickFile';

/** A course in a file. It has its id already, so that an import can be repeated. */
export interface Candidate {
  id: string;
  course: WorkingCourse;
}

export interface ImportPreview {
  fileName: string;
  notes: string[];
  candidates: Candidate[];
}

/** Asks for a file and reads it. Null when the user backs out. */
export async function readCandidates(): Promise<ImportPreview | null> {
  const file = await pickFile(LIMITS.courseFileBytes);
  if (!file) return null;
  const { courses, notes } = readCourseFile(file.bytes, file.name);
  const candidates = courses.map((course) => ({
    id: randomUUID(),
    course: { ...course, controls: course.controls.map((each) => ({ ...each, id: randomUUID() })) },
  }));
  return { fileName: file.name, notes, candidates };
}

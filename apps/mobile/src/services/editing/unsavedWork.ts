import { workingCourseSchema } from '@orienteering/core';
import { z } from 'zod';
import { createStore } from '../../utils/store';
import type { Documents } from '../documents';

const workSchema = z.object({
  id: z.string(),
  /** The saved version that the changes began from. Null for a course that was never saved. */
  version: z.int().nullable(),
  course: workingCourseSchema,
});
export type UnsavedWork = z.infer<typeof workSchema>;

/** Rises when a course gains or loses unsaved work, so that lists can look again. */
export const unsavedWorkChanges = createStore(0);

const nameOf = (courseId: string | null): string => `unsaved/${courseId ?? 'new'}`;

/** A null id stands for the one new course that may be under way. */
export function readUnsavedWork(
  documents: Documents,
  courseId: string | null,
): UnsavedWork | undefined {
  return documents.read(nameOf(courseId), workSchema);
}

/** Null forgets it. False when storage is full. */
export function keepUnsavedWork(
  documents: Documents,
  courseId: string | null,
  work: UnsavedWork | null,
): boolean {
  const name = nameOf(courseId);
  const existed = documents.read(name, z.unknown()) !== undefined;
  if (!work) documents.remove(name);
  const kept = !work || documents.write(name, work);
  if (existed !== !!work) unsavedWorkChanges.set(unsavedWorkChanges.get() + 1);
  return kept;
}

import type { Course } from '@orienteering/core';
import { randomUUID } from 'expo-crypto';
import { api } from '../api';

/** By original: the id of a copy that was asked for, and that the server may have made. */
const unanswered = new Map<string, string>();

/** Safe to repeat after a reply that never came. */
export async function duplicateCourse({
  id,
  archiveOriginal,
}: {
  id: string;
  archiveOriginal: boolean;
}): Promise<Course> {
  const copyId = unanswered.get(id) ?? randomUUID();
  unanswered.set(id, copyId);
  const copy = await api.duplicateCourse({ params: { id }, body: { copyId, archiveOriginal } });
  unanswered.delete(id);
  return copy;
}

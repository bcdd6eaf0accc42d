import { useAccount } from '../../hooks/useAccount';
import { useObserved } from '../../hooks/useObserved';
import { documentsOf } from '../../services/documents';
import { readUnsavedWork, unsavedWorkChanges } from '../../services/editing/unsavedWork';

/** Whether this device holds unsaved changes to a course or, for null, to a new one. */
export function useHasUnsavedWork(courseId: string | null): boolean {
  useObserved(unsavedWorkChanges);
  return readUnsavedWork(documentsOf(useAccount().id), courseId) !== undefined;
}

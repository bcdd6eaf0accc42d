import {
  beginHistory,
  courseDraftSchema,
  recordEdit,
  redoEdit,
  undoEdit,
  workingCourseSchema,
} from '@orienteering/core';
import type { Api, Course, CourseDraft, EditHistory, WorkingCourse } from '@orienteering/core';
import { createStore, type Observable } from '../../utils/store';
import type { Documents } from '../documents';
import { saveCourse } from './saveCourse';
import { keepUnsavedWork, readUnsavedWork } from './unsavedWork';

interface Work {
  history: EditHistory<WorkingCourse>;
  /** The course with no unsaved changes. */
  baseline: WorkingCourse;
  /** The saved version that the next save replaces. Null before the first. */
  version: number | null;
  /** The changes on show were left over from an earlier visit. */
  restored: boolean;
}

export interface EditorState extends Work {
  hasChanges: boolean;
  /** False when the device had no room to keep the changes. */
  kept: boolean;
}

export interface Editor extends Observable<EditorState> {
  id: string;
  edit(change: (course: WorkingCourse) => WorkingCourse, typedField?: string): void;
  undo(): void;
  redo(): void;
  /** Goes back to the given saved course, or the one it opened with. Undo brings the changes back. */
  discard(saved?: Course): void;
  /** Follows a save made elsewhere, unless that would lose changes made here. */
  receive(saved: Course): void;
  /** The course must have no problems. `overVersion` knowingly replaces a newer save. */
  save(overVersion?: number): Promise<Course>;
}

interface EditorOptions {
  id: string;
  /** A saved course, or what a new one starts as. */
  opening: Course | WorkingCourse;
  api: Api;
  documents: Documents;
}

/** One course being edited. Each change goes to the device at once, so a kill loses nothing. */
export function createEditor({ id, opening, api, documents }: EditorOptions): Editor {
  let latest = opening;
  let unanswered: CourseDraft[] = [];
  const versionOf = (course: typeof opening): number | null =>
    'version' in course ? course.version : null;
  const slotOf = (version: number | null): string | null => (version === null ? null : id);
  const differs = ({ history, baseline }: Work): boolean =>
    JSON.stringify(history.present) !== JSON.stringify(baseline);

  function workFrom(course: typeof opening): Work {
    const baseline = workingCourseSchema.parse(course);
    return {
      history: beginHistory(baseline),
      baseline,
      version: versionOf(course),
      restored: false,
    };
  }

  const first = workFrom(opening);
  const left = readUnsavedWork(documents, slotOf(first.version));
  if (left) first.history = recordEdit(first.history, left.course);
  const restored = differs(first);
  if (left && restored) first.version = left.version;
  const store = createStore<EditorState>({ ...first, restored, hasChanges: restored, kept: true });

  function update(change: Partial<Work>): void {
    const work = { ...store.get(), ...change };
    const { version, history } = work;
    const hasChanges = differs(work);
    const unsaved = hasChanges ? { id, version, course: history.present } : null;
    store.set({ ...work, hasChanges, kept: keepUnsavedWork(documents, slotOf(version), unsaved) });
  }

  const step = (next: (history: Work['history']) => Work['history']): void =>
    update({ history: next(store.get().history), restored: false });

  return {
    id,
    get: store.get,
    subscribe: store.subscribe,
    edit: (change, typedField) =>
      step((history) => recordEdit(history, change(history.present), typedField)),
    undo: () => step(undoEdit),
    redo: () => step(redoEdit),
    discard(saved) {
      latest = saved ?? latest;
      const work = workFrom(latest);
      update({ ...work, history: recordEdit(store.get().history, work.baseline) });
    },
    receive(saved) {
      const { version, hasChanges } = store.get();
      if (version === null || saved.version < version) return;
      latest = saved;
      if (!hasChanges && saved.version > version) update(workFrom(saved));
    },
    async save(overVersion) {
      const { history, version } = store.get();
      const draft = courseDraftSchema.parse(history.present);
      unanswered.push(draft);
      const saved = await saveCourse(api, id, overVersion ?? version, draft, unanswered);
      unanswered = [];
      latest = saved;
      if (version === null) keepUnsavedWork(documents, null, null);
      update({ baseline: history.present, version: saved.version, restored: false });
      return saved;
    },
  };
}

import {
  addControl,
  changePlace,
  isFull,
  LIMITS,
  movePoint,
  positionOf,
  removeControl,
  reorderControl,
  revisitControl,
} from '@orienteering/core';
import type { EditTarget, LatLng } from '@orienteering/core';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { showToast } from '../../components/kit';
import { i18n } from '../../i18n';
import type { Editor } from '../../services/editing/createEditor';

/** What the next tap on the map does, and which point the tools apply to. */
export type PlacingMode =
  | { kind: 'add' }
  | { kind: 'selected' | 'move'; target: EditTarget }
  | { kind: 'insert'; target: number };

export const ADDING: PlacingMode = { kind: 'add' };

export interface Placing {
  setMode(mode: PlacingMode): void;
  place(mode: PlacingMode, at: LatLng): void;
  move(target: EditTarget, to: LatLng): void;
  revisit(index: number): void;
  reorder(from: number, to: number): void;
  score(index: number, points: number): void;
  remove(index: number): void;
  undo(): void;
  redo(): void;
}

function createPlacing(editor: Editor, setMode: Placing['setMode']): Placing {
  const course = () => editor.get().history.present;
  // Controls are named by their index, so a selection must not outlive a change of order.
  const edit: Editor['edit'] = (change) => {
    editor.edit(change);
    setMode(ADDING);
  };
  const move: Placing['move'] = (target, to) => edit((current) => movePoint(current, target, to));

  return {
    setMode,
    move,
    place(mode, at) {
      if (!course().start) return move('start', at);
      if (mode.kind === 'selected') return setMode(ADDING);
      if (mode.kind === 'move') return move(mode.target, at);
      if (isFull(course())) {
        return showToast(i18n.t('editor.full', { most: LIMITS.controlsPerCourse }), 'warning');
      }
      const index = mode.kind === 'insert' ? mode.target : undefined;
      edit((current) => addControl(current, randomUUID(), at, index));
    },
    revisit: (index) => edit((current) => revisitControl(current, randomUUID(), index)),
    reorder: (from, to) => edit((current) => reorderControl(current, from, to)),
    score: (index, points) => editor.edit((current) => changePlace(current, index, { points })),
    remove(index) {
      const before = course().controls.length;
      edit((current) => removeControl(current, index));
      if (before - course().controls.length > 1) showToast(i18n.t('editor.loopClosed'), 'info');
    },
    undo() {
      editor.undo();
      setMode(ADDING);
    },
    redo() {
      editor.redo();
      setMode(ADDING);
    },
  };
}

/** The commands keep their identity, so that a long list of controls need not render again. */
export function usePlacing(editor: Editor): [PlacingMode, Placing] {
  const [mode, setMode] = useState(ADDING);
  const placing = useMemo(() => createPlacing(editor, setMode), [editor]);
  const isStale = mode.kind !== 'add' && !positionOf(editor.get().history.present, mode.target);
  return [isStale ? ADDING : mode, placing];
}

export interface EditHistory<Value> {
  past: readonly Value[];
  present: Value;
  future: readonly Value[];
  /** The field that the last edit typed into. */
  typedField?: string;
}

const UNDO_DEPTH = 200;

export function beginHistory<Value>(present: Value): EditHistory<Value> {
  return { past: [], present, future: [] };
}

/** Successive edits that name one field undo together, so that undo takes back a word, not a key. */
export function recordEdit<Value>(
  history: EditHistory<Value>,
  present: Value,
  typedField?: string,
): EditHistory<Value> {
  if (present === history.present) return history;
  const continues = typedField !== undefined && typedField === history.typedField;
  const past = continues ? history.past : [...history.past, history.present].slice(-UNDO_DEPTH);
  return { past, present, future: [], typedField };
}

export function undoEdit<Value>(history: EditHistory<Value>): EditHistory<Value> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past.at(-1)!, future: [present, ...future] };
}

export function redoEdit<Value>(history: EditHistory<Value>): EditHistory<Value> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0]!, future: future.slice(1) };
}

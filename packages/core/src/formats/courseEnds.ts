import { isNumbered, type AddNote, type Mark } from './outline.ts';
import { quote } from './refusal.ts';

export interface CourseMarks {
  start: Mark;
  controls: Mark[];
  finish: Mark;
}

/** Tells start and finish from the controls. Null when that leaves no control. */
export function findEnds(marks: readonly Mark[], addNote: AddNote): CourseMarks | null {
  const controls = marks.filter(({ role }) => role === 'control');
  let start = marks.find(({ role }) => role === 'start');
  let finish = marks.filter(({ role }) => role === 'finish').at(-1);
  const last = marks.at(-1);
  if (!finish && last?.role === 'start') finish = last;

  // Among numbered controls, a name such as K1 or Ziel at either end marks a start or a finish.
  const hasNeither = !start && !finish;
  const isEnd = (mark?: Mark): boolean => !!mark && (hasNeither || !isNumbered(mark));
  if (!start && isEnd(controls[0])) {
    start = controls.shift()!;
    addNote(`No start is marked, so the first point, ${quote(start.label)}, is the start.`);
  }
  if (!finish && isEnd(controls.at(-1))) {
    finish = controls.pop()!;
    addNote(`No finish is marked, so the last point, ${quote(finish.label)}, is the finish.`);
  }
  if (controls.length === 0) return null;
  if (!start) addNote('No start is marked, so it is put at the finish.');
  if (!finish) addNote('No finish is marked, so it is put at the start.');

  for (const mark of marks) {
    if (mark.role === 'control' || mark === start || mark === finish) continue;
    const kind = mark.role === 'passage' ? 'a point to pass' : `an extra ${mark.role}`;
    addNote(`${quote(mark.label)} is ${kind}, not a control, and is left out.`);
  }
  return { start: (start ?? finish)!, controls, finish: (finish ?? start)! };
}

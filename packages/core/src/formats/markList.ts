import { hasRole, type Mark, type Outline } from './outline.ts';
import { quote } from './refusal.ts';

export function isWholeCourse(marks: readonly Mark[]): boolean {
  return hasRole(marks, 'start') && hasRole(marks, 'control') && hasRole(marks, 'finish');
}

/** One list may hold several courses, each from its start to its finish. */
function splitAtStarts(marks: readonly Mark[]): Mark[][] {
  const lists: Mark[][] = [[]];
  marks.forEach((mark, index) => {
    if (mark.role === 'start' && marks[index - 1]?.role === 'finish') lists.push([]);
    lists[lists.length - 1]!.push(mark);
  });
  return lists.every(isWholeCourse) ? lists : [[...marks]];
}

/** Car parks and the like: points with no number, listed before the start or after the finish. */
function straysIn(marks: readonly Mark[]): Set<Mark> {
  const roles = marks.map(({ role }) => role);
  const [start, finish] = [roles.indexOf('start'), roles.lastIndexOf('finish')];
  const enclosesControls = start >= 0 && finish > start + 1;
  const isStray = ({ role, label }: Mark, index: number): boolean =>
    role === 'control' && (index < start || index > finish) && !/^\d/.test(label);
  return new Set(enclosesControls ? marks.filter(isStray) : []);
}

/** The courses in a plain list of named points, which is all that KML and GPX offer. */
export function outlinesOfList(name: string, marks: readonly Mark[]): Outline[] {
  return splitAtStarts(marks).map((list, index, lists) => {
    const strays = straysIn(list);
    return {
      name: lists.length > 1 ? `${name} ${index + 1}` : name,
      marks: list.filter((mark) => !strays.has(mark)),
      settings: {},
      notes: [...strays].map(
        ({ label }) => `${quote(label)} is not between the start and the finish, and is left out.`,
      ),
    };
  });
}

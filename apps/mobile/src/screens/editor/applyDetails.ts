import {
  changePlace,
  courseProblems,
  movePoint,
  parseCoordinates,
  positionOf,
  reorderControl,
  wholeNumberSchema,
} from '@orienteering/core';
import type { EditTarget, WorkingCourse } from '@orienteering/core';
import { i18n } from '../../i18n';

/** A point's details as they are typed. */
export type PointDetails = Record<'code' | 'points' | 'order' | 'coordinates', string>;

export function detailsOf(course: WorkingCourse, target: EditTarget): PointDetails {
  const { lat, lon } = positionOf(course, target)!;
  const coordinates = `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
  if (typeof target !== 'number') return { code: '', points: '', order: '', coordinates };
  const { code, points } = course.controls[target]!;
  return { code, points: String(points), order: String(target + 1), coordinates };
}

const toNumber = (text: string): number => (text.trim() ? Number(text) : NaN);

/** The course with those details, which is only of use when there are no errors. */
export function applyDetails(
  before: WorkingCourse,
  target: EditTarget,
  typed: PointDetails,
): { course: WorkingCourse; errors: Partial<PointDetails> } {
  const at = parseCoordinates(typed.coordinates);
  const errors: Partial<PointDetails> = at ? {} : { coordinates: i18n.t('editor.badCoordinates') };
  const hasMoved = at && typed.coordinates !== detailsOf(before, target).coordinates;
  const moved = hasMoved ? movePoint(before, target, at) : before;
  if (typeof target !== 'number') return { course: moved, errors };

  const code = /^\d+$/.test(typed.code) ? typed.code.padStart(3, '0') : typed.code;
  const changed = changePlace(moved, target, { code, points: toNumber(typed.points) });
  // The schema blames a clash on the later control, so this one is checked as the last.
  const place = changed.controls[target]!;
  const others = before.controls.filter((other) => other.code !== before.controls[target]!.code);
  const problems = courseProblems({ ...changed, controls: [...others, place] });
  const order = wholeNumberSchema(1, before.controls.length).safeParse(toNumber(typed.order));

  return {
    course: order.success ? reorderControl(changed, target, order.data - 1) : changed,
    errors: {
      ...errors,
      code: problems[`controls.${others.length}.code`],
      points: problems[`controls.${others.length}.points`],
      order: order.error?.issues[0]?.message,
    },
  };
}

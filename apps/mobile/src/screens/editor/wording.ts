import type { CourseWarning, EditTarget, WorkingCourse } from '@orienteering/core';
import { i18n } from '../../i18n';

/** As the map labels it: by number on a standard course, and by code on the others. */
export function nameOfTarget({ type, controls }: WorkingCourse, target: EditTarget): string {
  if (typeof target !== 'number') return i18n.t(`common.${target}`);
  return i18n.t('editor.control', {
    label: type === 'standard' ? target + 1 : controls[target]!.code,
  });
}

export function describeWarning(warning: CourseWarning): string {
  return i18n.t(`editor.warnings.${warning.kind}`, { ...warning });
}

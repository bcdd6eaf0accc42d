import type { CourseSummary, WorkingCourse } from '@orienteering/core';
import { i18n } from '../../i18n';
import { formatLength } from '../../utils/format';

/** Only a standard course has a length: on the others, runners choose their own order. */
export function describeCourse({
  type,
  controlCount,
  lengthM,
}: Pick<CourseSummary, 'type' | 'controlCount' | 'lengthM'>): string {
  return [
    i18n.t(`common.courseType.${type}`),
    i18n.t('common.controls', { count: controlCount }),
    ...(type === 'standard' ? [formatLength(lengthM)] : []),
  ].join(' · ');
}

export function describePunching({ punchMethod, punchRadiusM }: WorkingCourse): string {
  return i18n.t(`courses.punching.${punchMethod}`, { radius: punchRadiusM });
}

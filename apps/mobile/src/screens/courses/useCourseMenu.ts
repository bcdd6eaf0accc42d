import type { CourseSummary } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ask, type IconName } from '../../components/kit';
import { describeCourse } from './describeCourse';
import { useCourseActions } from './useCourseActions';
import { isActive } from './useCreateCourse';

const ICONS = {
  publish: 'flag-outline',
  publishAgain: 'flag-outline',
  edit: 'create-outline',
  testRun: 'walk-outline',
  qrSheet: 'qr-code-outline',
  duplicate: 'copy-outline',
  archive: 'archive-outline',
  restore: 'arrow-undo-outline',
  delete: 'trash-outline',
  exportXml: 'code-download-outline',
  exportGpx: 'download-outline',
} satisfies Record<string, IconName>;

type MenuEntries = Partial<Record<keyof typeof ICONS, false | (() => unknown)>>;

/** Shows the entries that have an action, in the order given, and runs the chosen one. */
export function useMenu(): (title: string, message: string, entries: MenuEntries) => Promise<void> {
  const { t } = useTranslation();
  return async (title, message, entries) => {
    const options = (Object.keys(entries) as (keyof MenuEntries)[]).flatMap((name) => {
      const value = entries[name];
      return value ? { value, label: t(`courses.menu.${name}`), icon: ICONS[name] } : [];
    });
    (await ask({ title, message, options }))?.();
  };
}

export function useCourseMenu(): (course: CourseSummary, hasUnsavedWork: boolean) => void {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const actions = useCourseActions();
  const showMenu = useMenu();

  return (course, hasUnsavedWork) => {
    const params = { courseId: course.id };
    const active = isActive(course);
    const publish = (): void => navigate('Publish', params);
    const message = hasUnsavedWork ? t('courses.unsavedLeftOut') : describeCourse(course);
    void showMenu(course.name, message, {
      publish: course.status === 'draft' && publish,
      publishAgain: course.status === 'published' && publish,
      edit: active && !course.locked && (() => navigate('CourseEditor', params)),
      testRun: () => navigate('TestRun', params),
      qrSheet: () => navigate('QrSheet', params),
      duplicate: () => actions.duplicate(course),
      archive: active && (() => actions.archive(course)),
      restore: !active && (() => actions.restore(course)),
      delete: course.eventCount === 0 && (() => actions.remove(course)),
    });
  };
}

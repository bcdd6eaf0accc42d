import type { CourseSummary } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeCourse } from './describeCourse';
import { showMenu } from './showMenu';
import { useCourseActions } from './useCourseActions';
import { isActive } from './useCreateCourse';
import { useManageEvents } from './useManageEvents';

export function useCourseMenu(): (course: CourseSummary, hasUnsavedWork: boolean) => void {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const actions = useCourseActions();
  const manageEventsOf = useManageEvents();

  return (course, hasUnsavedWork) => {
    const params = { courseId: course.id };
    const active = isActive(course);
    const publish = (): void => navigate('Publish', params);
    const message = hasUnsavedWork ? t('courses.unsavedLeftOut') : describeCourse(course);
    void showMenu(course.name, message, {
      manage: manageEventsOf(course.id),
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

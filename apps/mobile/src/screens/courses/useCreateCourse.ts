import { featureNeededForCourse, type CourseSummary } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { useIsPremium } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import { openUpgrade } from '../../navigation/navigationRef';

export const isActive = (course: Pick<CourseSummary, 'status'>): boolean =>
  course.status !== 'archived';

/** Whether the plan has no room for another course. The server checks again on saving. */
export function useIsAtCourseLimit(): boolean {
  const plan = useIsPremium() ? 'premium' : 'free';
  const courses = useApiQuery('listCourses', {}).data?.courses ?? [];
  const activeCountAfter = courses.filter(isActive).length + 1;
  return featureNeededForCourse(plan, { type: 'standard', activeCountAfter }) !== null;
}

/** Opens a screen that makes a course, or Upgrade when the plan has no room for one. */
export function useCreateCourse(
  screen: 'CourseEditor' | 'ImportCourses' = 'CourseEditor',
): () => void {
  const navigation = useNavigation();
  const isAtLimit = useIsAtCourseLimit();
  return () => (isAtLimit ? openUpgrade('moreCourses') : navigation.navigate(screen));
}

import { emptyCourse, type LatLng, type WorkingCourse } from '@orienteering/core';
import { useTranslation } from 'react-i18next';
import { covers, useOwnMaps } from '../../components/courseFields/useOwnMaps';
import { useApiQuery } from '../../hooks/useApi';

/**
 * What a new course starts as, and where: on the ground of the owner's last course, with their map
 * of it. Undefined until the server has answered or failed to.
 */
export function useNewCourse(): { course: WorkingCourse; openAt?: LatLng[] } | undefined {
  const { t } = useTranslation();
  const listed = useApiQuery('listCourses', {});
  const owned = useOwnMaps();
  const info = useApiQuery('getServerInfo', {});
  if ([listed, owned, info].some((query) => !query.data && !query.isFetched)) return;

  const courses = listed.data?.courses ?? [];
  const last = courses[0]?.sketch.map(([lat, lon]) => ({ lat, lon }));
  const map = owned.data?.maps.find((each) => (last ? covers(each, last[0]!) : each.tiles));
  const demoPark = info.data?.demo && [info.data.demo.centre];

  const nameOf = (number: number): string => t('editor.defaultName', { number });
  let number = courses.length + 1;
  while (courses.some(({ name }) => name === nameOf(number))) number++;

  return {
    course: { ...emptyCourse(nameOf(number)), mapId: map?.id ?? null },
    openAt: last ?? demoPark ?? undefined,
  };
}

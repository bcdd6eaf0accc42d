import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ask } from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import { formatDay } from '../../utils/format';

/** Gives the way from a course to Manage Event, or false while the course has no event. */
export function useManageEvents(): (courseId: string) => false | (() => Promise<void>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const events = useApiQuery('listEvents', {}).data?.events ?? [];

  return (courseId) => {
    const options = events
      .filter((event) => event.courseId === courseId)
      .map(({ id, name, code, opensAt }) => ({
        value: id,
        label: [name, formatDay(opensAt), code].join(' · '),
      }));
    if (options.length === 0) return false;
    return async () => {
      const eventId =
        options.length > 1
          ? await ask({ title: t('courses.whichEvent'), options })
          : options[0]!.value;
      if (eventId) navigate('ManageEvent', { eventId });
    };
  };
}

import { toRaceCourse } from '@orienteering/core';
import { randomUUID } from 'expo-crypto';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState, usableData } from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { StartLine } from './StartLine';

export function TestRunScreen({ route }: ScreenProps<'TestRun'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getCourse', { params: { id: route.params.courseId } });
  const saved = usableData(query);
  const course = useMemo(() => saved && toRaceCourse(saved), [saved]);
  const mapId = course?.mapId;
  const mapQuery = useApiQuery('getMap', { params: { id: mapId ?? '' } }, { enabled: !!mapId });
  if (!course) {
    return (
      <Page title={t('prestart.testTitle')}>
        <QueryState query={query} />
      </Page>
    );
  }
  return (
    <StartLine
      heading={t('prestart.testTitle')}
      eventId={null}
      runId={randomUUID}
      title={course.name}
      course={course}
      map={usableData(mapQuery) ?? null}
    />
  );
}

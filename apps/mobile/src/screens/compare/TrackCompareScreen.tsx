import { isApiError } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState, usableData } from '../../components/kit';
import { OwnRaceFirst } from '../../components/OwnRaceFirst';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/routes';
import { Comparison } from './Comparison';

export function TrackCompareScreen({ route }: ScreenProps<'TrackCompare'>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('getRun', { params: { id: route.params.runId } });
  const run = usableData(query);
  if (run) return <Comparison key={run.id} run={run} />;
  return (
    <Page title={t('compare.title')}>
      {isApiError(query.error, 'own_race_on') ? <OwnRaceFirst /> : <QueryState query={query} />}
    </Page>
  );
}

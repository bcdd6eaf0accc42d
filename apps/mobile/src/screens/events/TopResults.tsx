import type { RaceEvent } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Spinner } from '../../components/kit';
import { ResultRow } from '../results/ResultRow';
import { useStandings } from '../results/useStandings';

const SHOWN = 3;

/** The leaders, and the user's own run wherever it stands. */
export function TopResults({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const { query, standings, leader } = useStandings(event);
  const shown = standings.filter(({ id }, index) => index < SHOWN || id === event.myRun?.id);
  return (
    <Card title={t('events.detail.topResults')}>
      {shown.length > 0 ? (
        shown.map((standing) => <ResultRow key={standing.id} {...{ standing, leader }} />)
      ) : query.isPending ? (
        <Spinner />
      ) : (
        <AppText ink="muted">{t(query.data ? 'results.empty' : 'results.notRefreshed')}</AppText>
      )}
    </Card>
  );
}

import type { NearMiss } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Notice } from '../../components/kit';
import { NearMissRow } from '../../components/NearMissRow';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';
import type { LocalRun } from '../../services/race';
import type { RunReport } from './useRunReport';

interface MissesCardProps {
  runId: string;
  report: RunReport;
  sync?: LocalRun['sync'];
  misses: readonly NearMiss[];
  onShow: (miss: NearMiss) => void;
}

function ReviewOffer({ runId, report, sync }: MissesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const request = useAction(() => api.requestReview({ params: { id: runId } }));
  if (sync === 'phoneOnly') return <AppText ink="muted">{t('summary.misses.testHint')}</AppText>;
  if (!report.eventId || sync === 'refused') return null;
  if (report.reviewRequested) return <Notice tone="brand" message={t('summary.misses.asked')} />;
  if (sync === 'pending' || report.provisional) {
    return <AppText ink="muted">{t('summary.misses.askLater')}</AppText>;
  }
  return (
    <>
      <AppText ink="muted">{t('summary.misses.hint')}</AppText>
      <Button
        label={t('summary.misses.ask')}
        look="outline"
        busy={request.isPending}
        onPress={() => request.mutate()}
      />
    </>
  );
}

export function MissesCard(props: MissesCardProps): ReactElement {
  const { report, misses, onShow } = props;
  const { t } = useTranslation();
  return (
    <Card title={t('summary.misses.title')}>
      {misses.some(({ standing }) => standing === 'grantable') && <ReviewOffer {...props} />}
      {misses.map((miss) => (
        <NearMissRow key={miss.seq} course={report.course} miss={miss} onShow={onShow} />
      ))}
    </Card>
  );
}

import { requiredPunchCount, type NearMiss, type Review, type Run } from '@orienteering/core';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, PageScroll, Row } from '../../components/kit';
import { labelOfMiss, NearMissRow } from '../../components/NearMissRow';
import { RunBadge } from '../../components/RunBadge';
import { RunNotes } from '../../components/RunNotes';
import { useAction } from '../../hooks/useApi';
import { api } from '../../services/api';
import { formatElapsed } from '../../utils/format';
import { grantAll } from './grantAll';

interface ReviewPanelProps {
  run: Run;
  review: Review;
  onShow: (miss: NearMiss) => void;
}

export function ReviewPanel({ run, review, onShow }: ReviewPanelProps): ReactElement {
  const { id, course } = run;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // The buttons wait for the new evidence, also after a Grant all that failed halfway.
  const change = useAction((perform: () => Promise<unknown>) => perform(), {
    onSettled: () => queryClient.invalidateQueries(),
  });
  const grantableCount = review.nearMisses.filter((miss) => miss.standing === 'grantable').length;
  const figures = [
    run.elapsedS !== null && formatElapsed(run.elapsedS),
    run.points !== null && t('common.points', { count: run.points }),
    t('history.punched', { done: run.punches.length, count: requiredPunchCount(course) }),
  ];

  const rowOf = (miss: NearMiss, verb: 'grant' | 'undo'): ReactElement => {
    const call = verb === 'grant' ? api.grantControl : api.undoGrant;
    return (
      <NearMissRow key={miss.seq} {...{ course, miss, onShow }} granted={verb === 'undo'}>
        {(verb === 'undo' || miss.standing === 'grantable') && (
          <Button
            label={t(`review.${verb}`)}
            aria-label={t(`review.${verb}Control`, { label: labelOfMiss(course, miss) })}
            look={verb === 'grant' ? 'primary' : 'secondary'}
            disabled={change.isPending}
            onPress={() => change.mutate(() => call({ params: { id, seq: miss.seq } }))}
          />
        )}
      </NearMissRow>
    );
  };

  return (
    <PageScroll>
      <Row wrap>
        <RunBadge status={run.status} />
        <AppText variant="label" tabular>
          {figures.filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      <RunNotes notes={run.notes} adjusted={run.adjusted} />
      {review.nearMisses.length === 0 ? (
        <AppText ink="muted">{t('review.nothingMissed')}</AppText>
      ) : (
        <Card title={t('summary.misses.title')}>
          {review.nearMisses.map((miss) => rowOf(miss, 'grant'))}
          {grantableCount > 1 && (
            <Button
              label={t('review.grantAll')}
              look="outline"
              busy={change.isPending}
              onPress={() => change.mutate(() => grantAll(api, id, review))}
            />
          )}
          <AppText variant="caption" ink="muted">
            {t('review.intro')}
          </AppText>
        </Card>
      )}
      {review.grants.length > 0 && (
        <Card title={t('review.granted')}>{review.grants.map((miss) => rowOf(miss, 'undo'))}</Card>
      )}
    </PageScroll>
  );
}

import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, QueryState, usableData } from '../../components/kit';
import { MapLayout } from '../../components/map';
import { missesWorthShowing } from '../../components/NearMissRow';
import { RunMap, type RunMapHandle } from '../../components/RunMap';
import { useAction, useApiQuery } from '../../hooks/useApi';
import { useServerTrack } from '../../hooks/useServerTrack';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { ReviewPanel } from './ReviewPanel';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const { runId } = route.params;
  const { t } = useTranslation();
  const map = useRef<RunMapHandle>(null);
  const input = { params: { id: runId } };
  const runQuery = useApiQuery('getRun', input);
  const reviewQuery = useApiQuery('getReview', input);
  const run = usableData(runQuery);
  const review = usableData(reviewQuery);
  const track = useServerTrack(runId);
  const dismiss = useAction(() => api.dismissReview(input), {
    onSuccess: () => navigation.goBack(),
  });
  const nearMisses = useMemo(
    () => (run && review ? missesWorthShowing(run.course, review.nearMisses) : []),
    [run, review],
  );
  if (!run || !review) {
    return (
      <Page title={t('review.title')}>
        <QueryState query={run ? reviewQuery : runQuery} />
      </Page>
    );
  }

  const footer = run.reviewRequested ? (
    <Button
      label={t('review.dismiss')}
      look="secondary"
      busy={dismiss.isPending}
      onPress={() => dismiss.mutate()}
    />
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );
  return (
    <Page title={t('review.titleFor', { name: run.displayName })} footer={footer}>
      <MapLayout
        fixedPanel
        aboveFooter
        map={<RunMap ref={map} {...run} {...{ track, nearMisses }} />}
      >
        <ReviewPanel
          run={run}
          review={{ ...review, nearMisses }}
          onShow={(miss) => map.current?.show(miss)}
        />
      </MapLayout>
    </Page>
  );
}

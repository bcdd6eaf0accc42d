import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Page, PageScroll, QueryState } from '../../components/kit';
import { MapLayout } from '../../components/map';
import { missesWorthShowing } from '../../components/NearMissRow';
import { RunMap, type RunMapHandle } from '../../components/RunMap';
import { useIsPremium } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { MissesCard } from './MissesCard';
import { ResultCard } from './ResultCard';
import { SplitsTable } from './SplitsTable';
import { StravaUploadButton } from './StravaUploadButton';
import { SyncNotice } from './SyncNotice';
import { useRunReport } from './useRunReport';

export function FinishSummaryScreen(props: ScreenProps<'FinishSummary'>): ReactElement {
  const { runId } = props.route.params;
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const map = useRef<RunMapHandle>(null);
  const { report, local, isOnServer, source } = useRunReport(runId);
  const { course, nearMisses, status } = report ?? {};
  // A scatter run that has finished had all the controls that it needed.
  const isSettled = status === 'dnf' || (status === 'finished' && course?.type === 'scatter');
  const misses = useMemo(
    () => (course && nearMisses && !isSettled ? missesWorthShowing(course, nearMisses) : []),
    [course, nearMisses, isSettled],
  );
  if (!report) {
    return (
      <Page title={t('summary.title')}>
        <QueryState query={source} />
      </Page>
    );
  }

  const { eventId, punches, elapsedS } = report;
  const footer = eventId ? (
    <Button
      label={t('summary.viewResults')}
      icon="podium-outline"
      onPress={() => props.navigation.navigate('Results', { eventId })}
    />
  ) : (
    <Button label={t('common.done')} onPress={props.navigation.goBack} />
  );

  return (
    <Page title={report.eventName} footer={footer}>
      <MapLayout
        aboveFooter
        fixedPanel
        panelShare={0.6}
        map={<RunMap ref={map} {...report} nearMisses={misses} />}
      >
        <PageScroll>
          <ResultCard report={report} />
          {local && <SyncNotice run={local} />}
          {misses.length > 0 && (
            <MissesCard
              {...{ runId, report, misses }}
              sync={local?.sync}
              onShow={(miss) => map.current?.show(miss)}
            />
          )}
          {isOnServer && (
            <Button
              label={t(isPremium ? 'summary.replay' : 'compare.title')}
              look="outline"
              icon={isPremium ? 'play-outline' : 'git-compare-outline'}
              onPress={() => props.navigation.navigate('TrackCompare', { runId })}
            />
          )}
          {(isOnServer || local?.sync === 'pending') && <StravaUploadButton runId={runId} />}
          {(punches.length > 0 || elapsedS !== null) && (
            <Card title={t('summary.splits.title')}>
              <SplitsTable course={report.course} punches={punches} elapsedS={elapsedS} />
            </Card>
          )}
        </PageScroll>
      </MapLayout>
    </Page>
  );
}

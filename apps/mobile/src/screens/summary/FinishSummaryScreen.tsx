import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Page, PageScroll, QueryState } from '../../components/kit';
import { MapLayout } from '../../components/map';
import { missesWorthShowing } from '../../components/NearMissRow';
import { RunMap, type RunMapHandle } from '../../components/RunMap';
import { SplitsTable } from '../../components/SplitsTable';
import { StravaUploadButton } from '../../components/StravaUploadButton';
import { useIsPremium } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { MissesCard } from './MissesCard';
import { ResultCard } from './ResultCard';
import { SyncNotice } from './SyncNotice';
import { useRunReport } from './useRunReport';

export function FinishSummaryScreen(props: ScreenProps<'FinishSummary'>): ReactElement {
  const { runId } = props.route.params;
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const map = useRef<RunMapHandle>(null);
  const { report, local, isOnServer, source } = useRunReport(runId);
  const { course, nearMisses, status } = report ?? {};
  const misses = useMemo(
    () => (course && nearMisses && status !== 'dnf' ? missesWorthShowing(course, nearMisses) : []),
    [course, nearMisses, status],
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
          {local?.sync !== 'refused' && (
            <StravaUploadButton runId={runId} isTestRun={local?.sync === 'phoneOnly'} />
          )}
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

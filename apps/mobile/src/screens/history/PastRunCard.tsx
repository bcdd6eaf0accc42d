import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Row } from '../../components/kit';
import { RunBadge } from '../../components/RunBadge';
import { space, useHasLargeText } from '../../theme';
import { formatElapsed, formatMoment } from '../../utils/format';
import type { PastRun } from './mergeRuns';
import { SyncBadge } from './SyncBadge';

export function PastRunCard({ run }: { run: PastRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useHasLargeText();
  return (
    <Card onPress={() => navigation.navigate('FinishSummary', { runId: run.id })}>
      <Row gap="md" wrap={isStacked} style={styles.top}>
        <View style={[styles.names, isStacked && styles.wholeLine]}>
          <AppText variant="heading" numberOfLines={2}>
            {run.title}
          </AppText>
          <AppText variant="caption" ink="muted">
            {formatMoment(run.startedAt)} · {t(`common.courseType.${run.courseType}`)}
          </AppText>
        </View>
        <View style={!isStacked && styles.figures}>
          {run.elapsedS !== null && (
            <AppText variant="title" tabular>
              {formatElapsed(run.elapsedS)}
            </AppText>
          )}
          <AppText variant="caption" ink="muted">
            {run.points === null
              ? t('history.punched', { done: run.punchCount, count: run.controlCount })
              : t('common.points', { count: run.points })}
          </AppText>
        </View>
      </Row>
      <Row wrap>
        <RunBadge status={run.status} />
        {!!run.rank && (
          <Badge icon="trophy-outline" label={t('history.place', { rank: run.rank })} />
        )}
        <SyncBadge sync={run.sync} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  names: { flex: 1, gap: space.xs },
  wholeLine: { minWidth: '100%' },
  figures: { alignItems: 'flex-end' },
});

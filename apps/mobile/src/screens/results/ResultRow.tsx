import type { Result } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Row, Touchable } from '../../components/kit';
import { RunBadge } from '../../components/RunBadge';
import { RunNotes } from '../../components/RunNotes';
import { useAccount } from '../../hooks/useAccount';
import { i18n } from '../../i18n';
import { radius, space, themedStyles } from '../../theme';
import { formatElapsed } from '../../utils/format';
import { SplitGrid, type SplitContext } from './SplitGrid';
import type { Standing } from './useStandings';

interface ResultRowProps {
  standing: Standing;
  leader: Result | undefined;
  /** Shows the splits. */
  splits?: SplitContext;
}

/** What the run is ranked by, then the time in a rogaining, or else the gap to the leader. */
function figuresOf({ points, elapsedS, rank }: Result, leader: Result | undefined): string[] {
  if (elapsedS === null) return [];
  const time = formatElapsed(elapsedS);
  if (points !== null) return [i18n.t('common.points', { count: points }), time];
  const behindS = rank === null ? 0 : elapsedS - (leader?.elapsedS ?? elapsedS);
  return behindS > 0 ? [time, `+${formatElapsed(behindS)}`] : [time];
}

export const ResultRow = memo(function ResultRow(props: ResultRowProps): ReactElement {
  const { standing, leader, splits } = props;
  const { id: runId, rank, status, localSync } = standing;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwn = standing.userId === useAccount().id;
  const isOnPodium = rank !== null && rank <= 3;
  const [figure, aside] = figuresOf(standing, leader);

  return (
    <Touchable
      onPress={() => navigation.navigate(localSync ? 'FinishSummary' : 'TrackCompare', { runId })}
      style={[styles.row, isOwn && styles.own]}
    >
      <Row gap="md">
        <View style={[styles.rank, isOnPodium && styles.podium]}>
          <AppText variant="label" ink={isOnPodium ? 'onFill' : 'muted'} tabular>
            {rank ?? '–'}
          </AppText>
        </View>
        <View style={styles.runner}>
          <Row wrap gap="xs">
            <AppText variant="label" style={styles.name}>
              {standing.displayName}
            </AppText>
            {isOwn && <Badge label={t('results.you')} tone="brand" />}
            {status !== 'finished' && <RunBadge status={status} />}
            {localSync === 'pending' && (
              <Badge label={t('results.pendingSync')} tone="warning" icon="cloud-upload-outline" />
            )}
            {standing.provisional && <Badge label={t('results.provisional')} tone="warning" />}
            {standing.adjusted && <Badge label={t('results.adjusted')} tone="info" />}
          </Row>
        </View>
        <View style={styles.figures}>
          <AppText variant="heading" ink={status === 'finished' ? 'text' : 'muted'} tabular>
            {figure}
          </AppText>
          {aside && (
            <AppText variant="caption" ink="muted" tabular>
              {aside}
            </AppText>
          )}
        </View>
      </Row>
      <RunNotes notes={standing.notes} />
      {splits && standing.splits.length > 0 && <SplitGrid result={standing} {...splits} />}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  own: { borderColor: colors.brand },
  rank: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  podium: { backgroundColor: colors.brand },
  runner: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
}));

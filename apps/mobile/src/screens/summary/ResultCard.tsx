import { controlPoints, latePenalty, pathLengthM, requiredPunchCount } from '@orienteering/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Detail, Row, StatTile } from '../../components/kit';
import { RunBadge } from '../../components/RunBadge';
import { RunNotes } from '../../components/RunNotes';
import { formatElapsed, formatLength, formatMoment } from '../../utils/format';
import type { RunReport } from './useRunReport';

export function ResultCard({ report }: { report: RunReport }): ReactElement {
  const { course, punches, elapsedS, points, rank, track, startedAt } = report;
  const { t } = useTranslation();
  const lengthM = useMemo(() => track && pathLengthM(track), [track]);
  const penalty = latePenalty(course, elapsedS ?? 0);
  const count = t('summary.outOf', { done: punches.length, total: requiredPunchCount(course) });

  return (
    <View role="region" aria-label={t('summary.result')}>
      <Card>
        <Row wrap style={styles.spread}>
          <RunBadge status={report.status} />
          {startedAt !== null && (
            <AppText variant="caption" ink="muted">
              {formatMoment(startedAt)}
            </AppText>
          )}
        </Row>
        {elapsedS !== null && (
          <Row wrap style={styles.spread}>
            <AppText variant="hero">{formatElapsed(elapsedS)}</AppText>
            {points !== null && (
              <AppText variant="figure" ink="brand">
                {t('common.points', { count: points })}
              </AppText>
            )}
          </Row>
        )}
        <Row>
          {!!rank && <StatTile label={t('summary.rank')} value={String(rank)} ink="brand" />}
          <StatTile label={t('summary.controls')} value={count} />
          {lengthM !== undefined && (
            <StatTile label={t('summary.distance')} value={formatLength(lengthM)} />
          )}
        </Row>
        {penalty > 0 && (
          <Detail
            icon="alarm-outline"
            text={t('summary.penalty', { gathered: controlPoints(course, punches), penalty })}
          />
        )}
        {report.provisional && <Detail icon="hourglass-outline" text={t('summary.provisional')} />}
        <RunNotes notes={report.notes} adjusted={report.adjusted} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });

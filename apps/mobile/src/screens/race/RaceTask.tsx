import { distanceM, isComplete, latePenalty, nextControl } from '@orienteering/core';
import { requiredPunchCount, type Punch, type RaceCourse } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../components/kit';
import { i18n } from '../../i18n';
import type { LiveRace } from '../../services/race';
import { formatElapsed, formatLength } from '../../utils/format';

function describeTask(course: RaceCourse, punches: readonly Punch[], elapsedS: number): string {
  if (course.type === 'rogaining') {
    const leftS = course.timeLimitMin! * 60 - elapsedS;
    const time = formatElapsed(Math.abs(leftS));
    if (leftS >= 0) return i18n.t('race.timeLeft', { time });
    return i18n.t('race.late', { time, count: latePenalty(course, elapsedS) });
  }
  const count = requiredPunchCount(course) - punches.length;
  if (count <= 0) return i18n.t('race.toFinish');
  const next = nextControl(course, punches);
  return next ? i18n.t('race.next', { ...next }) : i18n.t('race.toGo', { count });
}

/** What to do next, and how far that is. In a rogaining the distance that matters is home. */
export function RaceTask({ race, elapsedS }: { race: LiveRace; elapsedS: number }): ReactElement {
  const { course } = race.setup;
  const { punches, lastFix } = race.state;
  const { t } = useTranslation();
  const isHomeward = course.type === 'rogaining' || isComplete(course, punches);
  const target = isHomeward ? course.finish : nextControl(course, punches);
  const distance = target && lastFix && formatLength(distanceM(lastFix, target));

  return (
    <Row style={styles.line}>
      <AppText
        variant="figure"
        ink={latePenalty(course, elapsedS) > 0 ? 'danger' : 'text'}
        style={styles.task}
      >
        {describeTask(course, punches, elapsedS)}
      </AppText>
      {!!distance && (
        <Row
          accessible
          role="group"
          gap="xs"
          aria-label={t(isHomeward ? 'race.fromFinish' : 'race.fromControl', { distance })}
        >
          {isHomeward && <Icon name="flag" ink="text" size={18} />}
          <AppText variant="title" tabular maxFontSizeMultiplier={1.2}>
            {distance}
          </AppText>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between' },
  task: { flexShrink: 1 },
});

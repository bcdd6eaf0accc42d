import { requiredPunchCount, rogainingPoints } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Row } from '../../components/kit';
import { useTicking } from '../../hooks/useTicking';
import { recorder, type LiveRace } from '../../services/race';
import { COLUMN_WIDTH, space, TEXT_SCALES, TextScaleLimit, themedStyles } from '../../theme';
import { formatElapsed } from '../../utils/format';
import { RaceStatus } from './RaceStatus';
import { RaceTask } from './RaceTask';

const readElapsedS = (): number => Math.floor(recorder.nowMs() / 1000);

/** Opaque and bold, to be read at a glance in sunlight. */
export function Scoreboard({ race }: { race: LiveRace }): ReactElement {
  const { course } = race.setup;
  const { punches } = race.state;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // Read often, so that the seconds turn over evenly. Only a new second renders.
  const elapsedS = useTicking(readElapsedS, 200);
  const [name, score] =
    course.type === 'rogaining'
      ? [t('summary.points'), String(rogainingPoints(course, punches, elapsedS))]
      : [t('summary.controls'), `${punches.length}/${requiredPunchCount(course)}`];

  return (
    <View style={[styles.board, { paddingTop: top }]}>
      <View style={styles.column}>
        <TextScaleLimit value={TEXT_SCALES.overMap}>
          <Row style={styles.figures}>
            <AppText variant="hero" role="timer">
              {formatElapsed(elapsedS)}
            </AppText>
            <View accessible role="group" aria-label={`${name}: ${score}`} style={styles.score}>
              <AppText variant="figure">{score}</AppText>
              <AppText variant="caption">{name}</AppText>
            </View>
          </Row>
          <RaceTask race={race} elapsedS={elapsedS} />
          <RaceStatus race={race} nowMs={elapsedS * 1000} />
        </TextScaleLimit>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  board: { borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  figures: { justifyContent: 'space-between' },
  score: { alignItems: 'flex-end' },
}));

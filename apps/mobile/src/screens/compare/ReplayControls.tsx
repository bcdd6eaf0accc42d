import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton, Row, Slider } from '../../components/kit';
import { useObserved } from '../../hooks/useObserved';
import { space, themedStyles } from '../../theme';
import { formatElapsed } from '../../utils/format';
import { REPLAY_SPEED, type Replay, type ReplayState } from './replay';

interface ReplayControlsProps {
  replay: Replay;
  durationMs: number;
}

/** Coming back to a hidden app must not skip half the race. */
const LONGEST_FRAME_MS = 250;
const CLOCK_UPDATES_PER_S = 4;

function useFrames({ replay, durationMs }: ReplayControlsProps, playing: boolean): void {
  useEffect(() => {
    if (!playing) return;
    let last: number | undefined;
    let frame = requestAnimationFrame(function step(now) {
      replay.advance(Math.min(now - (last ?? now), LONGEST_FRAME_MS), durationMs);
      last = now;
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [replay, durationMs, playing]);
}

/** While playing, the clock moves in steps that can be read, rather than at every frame. */
function shownSeconds({ atMs, playing, speed }: ReplayState): number {
  const stepS = playing ? Math.ceil(speed / CLOCK_UPDATES_PER_S) : 1;
  return Math.floor(atMs / 1000 / stepS) * stepS;
}

export function ReplayControls(props: ReplayControlsProps): ReactElement {
  const { replay, durationMs } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const playing = useObserved(replay, (state) => state.playing);
  const speed = useObserved(replay, (state) => state.speed);
  const totalS = durationMs / 1000;
  const atS = Math.min(useObserved(replay, shownSeconds), totalS);
  const speedText = t('compare.speedValue', { speed });
  useFrames(props, playing);

  return (
    <Row gap="md">
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'compare.pause' : 'compare.play')}
        ink="onFill"
        style={styles.play}
        onPress={() => (playing ? replay.pause() : replay.play(durationMs))}
      />
      <View style={styles.sliders}>
        <Row>
          <Icon name="time-outline" />
          <Slider
            label={t('compare.position')}
            valueText={t('compare.positionValue', {
              at: formatElapsed(atS),
              total: formatElapsed(totalS),
            })}
            value={atS}
            min={0}
            max={totalS}
            onChange={(seconds) => replay.seek(seconds * 1000)}
          />
          <AppText variant="label" tabular style={styles.value}>
            {formatElapsed(atS)}
          </AppText>
        </Row>
        <Row>
          <Icon name="speedometer-outline" />
          <Slider
            label={t('compare.speed')}
            valueText={speedText}
            value={speed}
            min={REPLAY_SPEED.min}
            max={REPLAY_SPEED.max}
            onChange={replay.setSpeed}
          />
          <AppText variant="label" tabular style={styles.value}>
            {speedText}
          </AppText>
        </Row>
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  play: { width: 56, height: 56, backgroundColor: colors.brand },
  sliders: { flex: 1 },
  value: { minWidth: 56, marginLeft: space.xs, textAlign: 'right' },
}));

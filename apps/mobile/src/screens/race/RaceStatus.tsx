import { isAccurateEnough } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Icon, Row } from '../../components/kit';
import { LiveBadge } from '../../components/LiveBadge';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObserved } from '../../hooks/useObserved';
import { localRuns, recorder, type LiveRace } from '../../services/race';
import { radius, space, useColors } from '../../theme';

const LOST_AFTER_MS = 15_000;

function signalOf({ lastSignal, setup }: LiveRace, nowMs: number) {
  if (setup.simulated) return 'simulated';
  if (nowMs - (lastSignal?.atMs ?? 0) > LOST_AFTER_MS) return 'lost';
  if (!lastSignal?.accuracyM) return 'searching';
  return isAccurateEnough(lastSignal.accuracyM, setup.course.punchRadiusM) ? 'good' : 'weak';
}

const SIGNAL_TONES = {
  good: 'brand',
  simulated: 'neutral',
  weak: 'warning',
  searching: 'warning',
  lost: 'danger',
} as const;

/** Quiet badges while all is well, and one loud strip while GPS is keeping controls from punching. */
export function RaceStatus({ race, nowMs }: { race: LiveRace; nowMs: number }): ReactElement {
  const { setup, lastSignal } = race;
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const sync = useObserved(localRuns, (runs) => runs?.find(({ id }) => id === setup.id)?.sync);
  const storageFull = useObserved(recorder, (state) => state.storageFull);
  const signal = signalOf(race, nowMs);
  const label = t(`race.gps.${signal}`, { accuracy: Math.ceil(lastSignal?.accuracyM ?? 0) });

  if ((signal === 'weak' || signal === 'lost') && setup.course.punchMethod !== 'qr') {
    const backgroundColor = colors[SIGNAL_TONES[signal]];
    return (
      <Row style={[styles.line, styles.strip, { backgroundColor }]}>
        <Icon name="warning" ink="onFill" size={18} />
        <AppText variant="heading" ink="onFill" maxFontSizeMultiplier={1.3} style={styles.words}>
          {t(`race.gps.cannotPunch.${setup.course.punchMethod}`, { signal: label })}
        </AppText>
      </Row>
    );
  }
  const isSynced = isOnline && sync === 'synced';
  return (
    <Row wrap style={styles.line}>
      <Badge
        icon={setup.simulated ? 'walk-outline' : 'navigate-outline'}
        tone={SIGNAL_TONES[signal]}
        label={label}
      />
      {setup.shareLive && isOnline && <LiveBadge />}
      {!storageFull && (
        <Badge
          icon={isSynced ? 'cloud-done-outline' : 'phone-portrait-outline'}
          label={t(isSynced ? 'race.sync.synced' : 'race.sync.saved')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // One height for both, so that a signal that comes and goes does not shake the map.
  line: { minHeight: 28, marginTop: space.xs, alignContent: 'center' },
  strip: { paddingHorizontal: space.sm, borderRadius: radius.sm },
  words: { flexShrink: 1 },
});

import { isAccurateEnough, WORST_USABLE_ACCURACY_M } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components/kit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObserved } from '../../hooks/useObserved';
import { localRuns, type LiveRace } from '../../services/race';

const LOST_AFTER_MS = 15_000;

function signalOf({ lastSignal, setup }: LiveRace, nowMs: number) {
  if (nowMs - (lastSignal?.atMs ?? 0) > LOST_AFTER_MS) return 'lost';
  if (!lastSignal?.accuracyM) return 'searching';
  const { accuracyM } = lastSignal;
  const canPunch =
    accuracyM <= WORST_USABLE_ACCURACY_M && isAccurateEnough(accuracyM, setup.course.punchRadiusM);
  return canPunch ? 'good' : 'weak';
}

const SIGNAL_TONES = {
  good: 'brand',
  weak: 'warning',
  searching: 'warning',
  lost: 'danger',
} as const;

export function RaceBadges({ race, nowMs }: { race: LiveRace; nowMs: number }): ReactElement {
  const { setup, lastSignal } = race;
  const { t } = useTranslation();
  const signal = signalOf(race, nowMs);
  const sync = useObserved(localRuns, (runs) => runs?.find(({ id }) => id === setup.id)?.sync);
  const isSynced = useIsOnline() && sync === 'synced';
  return (
    <Row wrap>
      {setup.simulated ? (
        <Badge icon="walk-outline" tone="info" label={t('race.simulated')} />
      ) : (
        <Badge
          icon="navigate-outline"
          tone={SIGNAL_TONES[signal]}
          label={t(`race.gps.${signal}`, { accuracy: Math.ceil(lastSignal?.accuracyM ?? 0) })}
        />
      )}
      <Badge
        icon={isSynced ? 'cloud-done-outline' : 'phone-portrait-outline'}
        label={t(isSynced ? 'race.sync.synced' : 'race.sync.saved')}
      />
      {setup.shareLive && <Badge icon="radio-outline" tone="info" label={t('race.live')} />}
    </Row>
  );
}

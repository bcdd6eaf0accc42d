import { isApiError, UnreachableError, WORST_STARTING_ACCURACY_M } from '@orienteering/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Notice, Page, PageScroll, showToast } from '../../components/kit';
import { LocationAccessNotice } from '../../components/LocationAccessNotice';
import { CourseMapView } from '../../components/map';
import { useAccount, useServerInfo } from '../../hooks/useAccount';
import { useAwakeScreen } from '../../hooks/useAwakeScreen';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useObserved } from '../../hooks/useObserved';
import { allowsRacing } from '../../services/location';
import { isGoodEnoughToStart, recorder, type RunSetup } from '../../services/race';
import { startSimulatedRace } from '../../services/simulation';
import { radius } from '../../theme';
import { describeError } from '../../utils/format';
import { BatteryGuide } from './BatteryGuide';
import { OfflineCard } from './OfflineCard';
import { RaceOptions } from './RaceOptions';
import { SignalCard } from './SignalCard';
import { useStartingFix } from './useStartingFix';
import { useVoiceChoice } from './useVoiceChoice';

interface StartLineProps extends Pick<RunSetup, 'eventId' | 'title' | 'course' | 'map'> {
  heading: string;
  runId: () => string;
  isLive?: boolean;
  /** Why the event cannot be started just now, whatever the GPS says. */
  closedBecause?: string;
}

/** Pre-start, for an event and for a test run alike. */
export function StartLine(props: StartLineProps): ReactElement {
  const { heading, runId, isLive = false, closedBecause, ...race } = props;
  const { t } = useTranslation();
  useAwakeScreen();
  const userId = useAccount().id;
  const isDemo = !!useServerInfo()?.demo;
  const access = useLocationAccess();
  const fresh = useStartingFix(allowsRacing(access));
  const unavailableBecause = useObserved(recorder, (state) => state.unavailableBecause);
  const [voice, setVoice] = useVoiceChoice();
  const [shareLive, setShareLive] = useState(true);

  const start = useMutation({
    mutationFn(by: 'runner' | 'simulation') {
      const choices = { voice, shareLive: isLive && shareLive, simulated: false };
      const setup = { ...race, ...choices, id: runId(), userId };
      return by === 'runner' ? recorder.start(setup, fresh!) : startSimulatedRace(setup);
    },
    onError(error) {
      const isServers = isApiError(error) || error instanceof UnreachableError;
      showToast(isServers ? describeError(error) : t('prestart.startFailed'), 'danger');
    },
  });

  const barrier = closedBecause ?? (unavailableBecause && t('prestart.blocked.storage'));
  const gpsBarrier = allowsRacing(access)
    ? !(fresh && isGoodEnoughToStart(fresh.fix)) &&
      t('prestart.blocked.accuracy', { needed: WORST_STARTING_ACCURACY_M })
    : t('prestart.blocked.access');
  const reason = barrier || gpsBarrier;

  const footer = (
    <>
      {!!reason && (
        <AppText ink="muted" centred>
          {reason}
        </AppText>
      )}
      <Button
        label={t('common.start')}
        icon="play"
        disabled={!!reason || start.isPending}
        onPress={() => start.mutate('runner')}
      />
      {isDemo && (
        <Button
          label={t('prestart.simulate')}
          look="outline"
          icon="walk-outline"
          disabled={!!barrier || start.isPending}
          onPress={() => start.mutate('simulation')}
        />
      )}
    </>
  );

  return (
    <Page title={heading} footer={footer}>
      <PageScroll>
        {unavailableBecause && (
          <Notice tone="danger" message={t(`prestart.unavailable.${unavailableBecause}`)}>
            <Button label={t('common.retry')} look="outline" onPress={recorder.restore} />
          </Notice>
        )}
        <OfflineCard {...race} />
        {allowsRacing(access) && <SignalCard course={race.course} fix={fresh?.fix} />}
        <LocationAccessNotice access={access} />
        {allowsRacing(access) && <BatteryGuide />}
        <RaceOptions
          courseType={race.course.type}
          voice={[voice, setVoice]}
          sharing={isLive ? [shareLive, setShareLive] : undefined}
        />
        <CourseMapView
          still
          course={race.course}
          map={race.map}
          position={fresh?.fix}
          style={styles.map}
        />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 0, flexShrink: 0, flexBasis: 260, borderRadius: radius.lg },
});

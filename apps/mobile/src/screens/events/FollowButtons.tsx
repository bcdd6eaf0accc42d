import type { RaceEvent } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, showToast } from '../../components/kit';
import { useIsPremium, usePremiumGate } from '../../hooks/useAccount';

/** The ways to an event's results and its live map. */
export function FollowButtons({ event }: { event: RaceEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const gate = usePremiumGate();
  const eventId = event.id;

  function openLiveMap(): void {
    // Premium would not help here, so it is not offered.
    if (!event.liveEnabled) showToast(t('events.detail.liveOff'), 'info');
    else gate('live', () => navigation.navigate('LiveMap', { eventId }));
  }

  return (
    <Row>
      <Button
        grow={1}
        look="outline"
        icon="podium-outline"
        label={t('results.title')}
        onPress={() => navigation.navigate('Results', { eventId })}
      />
      <Button
        grow={1}
        look="outline"
        icon={isPremium ? 'radio-outline' : 'diamond-outline'}
        label={t('events.live')}
        onPress={openLiveMap}
      />
    </Row>
  );
}

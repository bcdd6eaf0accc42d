import type { RaceEvent } from '@orienteering/core';
import { useNavigation } from '@react-navigation/native';
import { formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/kit';
import { useTicking } from '../../hooks/useTicking';
import type { WindowState } from '../../hooks/useWindowStates';
import { serverNow } from '../../services/api/serverClock';
import type { LocalRun } from '../../services/race';
import { formatMoment } from '../../utils/format';
import { useEnterEvent } from './useEnterEvent';

interface EventActionProps {
  event: RaceEvent;
  state: WindowState;
  localRun?: LocalRun;
}

function Countdown({ opensAt }: { opensAt: number }): ReactElement {
  const { t } = useTranslation();
  const wait = formatDistanceStrict(opensAt, useTicking(serverNow));
  return (
    <Notice
      icon="time-outline"
      message={t('events.action.upcoming', { wait, moment: formatMoment(opensAt) })}
    />
  );
}

/** The one thing to do next in an event, or why there is none. */
export function EventAction({ event, state, localRun }: EventActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enter = useEnterEvent(event);
  const { myRun } = event;

  if (!localRun && myRun?.status === 'running') {
    return <Notice icon="phone-portrait-outline" message={t('events.action.elsewhere')} />;
  }
  if (myRun && (localRun || myRun.status !== 'registered')) {
    return (
      <Button
        label={t('events.action.myRun')}
        onPress={() => navigation.navigate('FinishSummary', { runId: myRun.id })}
      />
    );
  }
  if (state === 'closed') {
    const moment = formatMoment(event.closesAt);
    return <Notice icon="time-outline" message={t('events.action.closed', { moment })} />;
  }
  if (!myRun) {
    return (
      <Button
        label={t('events.register')}
        busy={enter.isPending}
        onPress={() => enter.mutate('register')}
      />
    );
  }
  if (state === 'upcoming') return <Countdown opensAt={event.opensAt} />;
  return (
    <Button
      icon="play"
      label={t('common.start')}
      onPress={() => navigation.navigate('PreStart', { eventId: event.id })}
    />
  );
}

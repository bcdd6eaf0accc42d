import { windowState, type RaceEvent } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalRuns } from '../../hooks/useLocalRuns';
import { useTicking } from '../../hooks/useTicking';
import type { ScreenProps } from '../../navigation/routes';
import { serverNow } from '../../services/api/serverClock';
import { formatMoment } from '../../utils/format';
import { WithEvent } from '../events/WithEvent';
import { StartLine } from './StartLine';

export function PreStartScreen({ route }: ScreenProps<'PreStart'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithEvent id={route.params.eventId} title={t('prestart.title')}>
      {(event) => <EventStartLine event={event} />}
    </WithEvent>
  );
}

function EventStartLine({ event }: { event: RaceEvent }): ReactElement {
  const { myRun, opensAt } = event;
  const { t } = useTranslation();
  const localRuns = useLocalRuns();
  const window = windowState(event, useTicking(serverNow));

  function whyClosed(): string | undefined {
    if (!myRun) return t('prestart.blocked.notRegistered');
    // Offline, only this phone knows of a run that it has recorded.
    if (myRun.status !== 'registered' || localRuns?.some(({ id }) => id === myRun.id)) {
      return t('prestart.blocked.alreadyRun');
    }
    if (window === 'open') return undefined;
    return t(`prestart.blocked.${window}`, { moment: formatMoment(opensAt) });
  }

  return (
    <StartLine
      heading={t('prestart.title')}
      eventId={event.id}
      runId={() => myRun!.id}
      title={event.name}
      course={event.course}
      map={event.map}
      isLive={event.liveEnabled}
      closedBecause={whyClosed()}
    />
  );
}

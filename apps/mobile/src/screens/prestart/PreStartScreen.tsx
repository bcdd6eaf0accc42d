import { windowState } from '@orienteering/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, QueryState, usableData } from '../../components/kit';
import { useApiQuery } from '../../hooks/useApi';
import { useLocalRun } from '../../hooks/useLocalRuns';
import { useTicking } from '../../hooks/useTicking';
import type { ScreenProps } from '../../navigation/routes';
import { serverNow } from '../../services/api/serverClock';
import { formatMoment } from '../../utils/format';
import { StartLine } from './StartLine';

export function PreStartScreen({ route }: ScreenProps<'PreStart'>): ReactElement {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const query = useApiQuery('getEvent', { params: { id: eventId } });
  const event = usableData(query);
  const localRun = useLocalRun(eventId);
  const now = useTicking(serverNow);
  if (!event) {
    return (
      <Page title={t('prestart.title')}>
        <QueryState query={query} />
      </Page>
    );
  }

  const { myRun, opensAt } = event;
  function whyClosed(window: ReturnType<typeof windowState>): string | undefined {
    if (!myRun) return t('prestart.blocked.notRegistered');
    // Offline, only this phone knows of a run that it has recorded.
    if (myRun.status !== 'registered' || localRun?.id === myRun.id) {
      return t('prestart.blocked.alreadyRun');
    }
    if (window === 'open') return undefined;
    return t(`prestart.blocked.${window}`, { moment: formatMoment(opensAt) });
  }

  return (
    <StartLine
      heading={t('prestart.title')}
      eventId={eventId}
      runId={() => myRun!.id}
      title={event.name}
      course={event.course}
      map={event.map}
      isLive={event.liveEnabled}
      closedBecause={whyClosed(windowState(event, now))}
    />
  );
}

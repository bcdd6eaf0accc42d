import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/kit';
import { LocationAccessNotice } from '../../components/LocationAccessNotice';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useObserved } from '../../hooks/useObserved';
import { allowsRacing } from '../../services/location';
import { feedRefused, restartFeed } from '../../services/location/feedRaces';
import { recorder } from '../../services/race';

function GpsWarning(): ReactElement | null {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const isRefused = useObserved(feedRefused);
  const isBlocked = !!access && !allowsRacing(access);
  const wasBlocked = useRef(false);

  // Updates that were cut off do not come back by themselves.
  useEffect(() => {
    if (wasBlocked.current && !isBlocked) restartFeed();
    wasBlocked.current = isBlocked;
  }, [isBlocked]);

  if (isBlocked) return <LocationAccessNotice access={access} />;
  if (!isRefused) return null;
  return (
    <Notice tone="danger" title={t('race.gps.refusedTitle')} message={t('race.gps.refused')}>
      <Button label={t('common.retry')} look="outline" onPress={restartFeed} />
    </Notice>
  );
}

/** Whatever is keeping the race from being recorded. */
export function RaceWarnings({ usesGps }: { usesGps: boolean }): ReactElement {
  const { t } = useTranslation();
  const storageFull = useObserved(recorder, (state) => state.storageFull);
  return (
    <>
      {usesGps && <GpsWarning />}
      {storageFull && (
        <Notice
          tone="danger"
          title={t('race.storageFull.title')}
          message={t('race.storageFull.message')}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useApi';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePendingRuns } from '../hooks/useLocalRuns';
import { outbox } from '../services/race';
import { Button, Notice } from './kit';

/** Shown while the server lacks some of a run: of this event, or by default of any. */
export function PendingSyncBanner({ eventId }: { eventId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const send = useAction(() => outbox.wake());
  const count = usePendingRuns().filter((run) => !eventId || run.eventId === eventId).length;
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('summary.sync.pending')}
      message={t('summary.sync.pendingMessage', { count })}
    >
      {isOnline && (
        <Button
          label={t('summary.sync.sendNow')}
          look="outline"
          busy={send.isPending}
          onPress={() => send.mutate()}
        />
      )}
    </Notice>
  );
}

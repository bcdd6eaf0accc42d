import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/kit';
import { PendingSyncBanner } from '../../components/PendingSyncBanner';
import { useAction } from '../../hooks/useApi';
import { outbox, type LocalRun } from '../../services/race';

/** Why the server does not have the whole of this run, if it does not. */
export function SyncNotice({ run }: { run: LocalRun }): ReactElement | null {
  const { t } = useTranslation();
  const retry = useAction(() => outbox.retry(run.id));
  if (run.sync === 'synced') return null;
  if (run.sync === 'phoneOnly') return <Notice message={t('summary.testRunNote')} />;
  if (run.sync === 'pending') return <PendingSyncBanner eventId={run.eventId!} />;
  return (
    <Notice
      tone="danger"
      title={t(`summary.sync.${run.sync}`)}
      message={t(`summary.sync.${run.sync}Message`, { reason: run.refusal?.message })}
    >
      <Button
        label={t('common.retry')}
        look="outline"
        busy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </Notice>
  );
}

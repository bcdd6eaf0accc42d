import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/kit';
import type { LocalRun } from '../../services/race';

/** Says so when the server does not have the whole of a run. */
export function SyncBadge({ sync }: { sync?: LocalRun['sync'] }): ReactElement | null {
  const { t } = useTranslation();
  if (!sync || sync === 'synced') return null;
  if (sync === 'phoneOnly') return <Badge label={t('summary.testRun')} />;
  return (
    <Badge label={t(`summary.sync.${sync}`)} tone={sync === 'pending' ? 'warning' : 'danger'} />
  );
}

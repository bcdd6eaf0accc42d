import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Detail, Notice, ProgressBar } from '../../components/kit';
import { useCourseTiles } from '../../hooks/useCourseTiles';
import type { RunSetup } from '../../services/race';
import { space } from '../../theme';

type OfflineCardProps = Pick<RunSetup, 'title' | 'course' | 'map'>;

/** Which race this is, and whether all that it needs is on the phone. */
export function OfflineCard({ title, course, map }: OfflineCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, progress, retry } = useCourseTiles(course, map);
  const message = t(`prestart.tiles.${status}`);
  return (
    <Card title={title} style={{ gap: space.sm }}>
      {status === 'failed' ? (
        <Notice tone="warning" message={message}>
          <Button label={t('common.retry')} look="outline" onPress={retry} />
        </Notice>
      ) : (
        <Detail
          icon={status === 'saving' ? 'cloud-download-outline' : 'checkmark-circle-outline'}
          text={message}
        />
      )}
      {status === 'saving' && <ProgressBar label={message} share={progress} />}
    </Card>
  );
}

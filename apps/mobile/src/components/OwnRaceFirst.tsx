import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './kit';

/** In place of others' tracks and positions, which would show a runner the way. */
export function OwnRaceFirst(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('live.ownRaceTitle')}
      message={t('live.ownRaceMessage')}
    />
  );
}

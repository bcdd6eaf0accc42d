import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './kit';

export function LiveBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('live.badge')} tone="info" icon="radio-outline" />;
}

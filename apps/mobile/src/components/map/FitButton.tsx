import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../kit';

export function FitButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton floating icon="expand-outline" label={t('map.fit')} onPress={onPress} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openInApp } from '../services/appLink';
import { Button } from './kit';

/** Mailed links and join QRs open in a phone's browser, even where the app is installed. */
export function OpenInAppButton({ path }: { path: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!openInApp) return null;
  return (
    <Button
      look="secondary"
      icon="phone-portrait-outline"
      label={t('auth.openApp')}
      onPress={() => openInApp?.(path)}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Notice, Row } from '../../components/kit';
import { deviceDocuments } from '../../services/documents';
import { systemSettings } from '../../services/systemSettings';

const SEEN = 'batteryGuideSeen';

/** Shown until it is dismissed, on phones whose battery saving can pause GPS. */
export function BatteryGuide(): ReactElement | null {
  const { t } = useTranslation();
  const [seen, setSeen] = useState(() => deviceDocuments.read(SEEN, z.boolean()));
  if (seen || !systemSettings?.restrictsBattery) return null;

  function dismiss(): void {
    deviceDocuments.write(SEEN, true);
    setSeen(true);
  }

  return (
    <Notice
      icon="battery-half-outline"
      title={t('prestart.battery.title')}
      message={t('prestart.battery.message')}
    >
      <Row>
        <Button
          label={t('prestart.access.openSettings')}
          look="outline"
          grow={2}
          onPress={systemSettings.openForApp}
        />
        <Button label={t('common.done')} look="plain" grow={1} onPress={dismiss} />
      </Row>
    </Notice>
  );
}

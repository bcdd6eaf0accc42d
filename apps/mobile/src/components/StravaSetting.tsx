import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useServerInfo } from '../hooks/useAccount';
import { useAction } from '../hooks/useApi';
import { connectStrava, disconnectStrava } from '../services/strava';
import { askToConfirm, Button, Card, ListRow, showToast } from './kit';

export function StravaSetting(): ReactElement {
  const { t } = useTranslation();
  const { stravaLinked } = useAccount();
  const isOff = useServerInfo()?.strava === false;
  const connect = useAction(connectStrava, {
    onSuccess: (linked) => linked && showToast(t('strava.connected')),
  });
  const disconnect = useAction(disconnectStrava, {
    onSuccess: () => showToast(t('strava.disconnected')),
  });

  async function confirmDisconnect(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('strava.disconnectTitle'),
      message: t('strava.disconnectMessage'),
      confirmLabel: t('strava.disconnectConfirm'),
      destructive: true,
    });
    if (confirmed) disconnect.mutate();
  }

  const state = stravaLinked ? 'linked' : isOff ? 'notConfigured' : 'unlinked';
  return (
    <Card>
      <ListRow icon="cloud-upload-outline" title={t('strava.name')} detail={t(`strava.${state}`)} />
      {state === 'linked' && (
        <Button
          label={t('strava.disconnect')}
          look="secondary"
          busy={disconnect.isPending}
          onPress={confirmDisconnect}
        />
      )}
      {state === 'unlinked' && (
        <Button label={t('strava.connect')} look="outline" onPress={connect.mutate} />
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText, Button } from '../../components/kit';
import { useAccount, useServerInfo } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApi';
import { useStravaUpload } from './useStravaUpload';

export function StravaUploadButton({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const isOff = useServerInfo()?.strava === false;
  const run = useApiQuery('getRun', { params: { id: runId } }).data;
  const upload = useStravaUpload(runId);
  const activityId = upload.activityId ?? run?.stravaActivityId;

  if (run && run.userId !== account.id) return null;
  if (activityId) {
    return (
      <Button
        label={t('strava.view')}
        look="outline"
        icon="open-outline"
        onPress={() => Linking.openURL(`https://www.strava.com/activities/${activityId}`)}
      />
    );
  }
  return (
    <>
      <Button
        label={t('strava.upload')}
        look="outline"
        icon="cloud-upload-outline"
        busy={upload.busy}
        disabled={isOff}
        onPress={upload.start}
      />
      {isOff && (
        <AppText variant="caption" ink="muted" centred>
          {t('strava.notConfigured')}
        </AppText>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAccount, useServerInfo } from '../hooks/useAccount';
import { useApiQuery } from '../hooks/useApi';
import { useStravaUpload } from '../hooks/useStrava';
import { AppText, Button } from './kit';

interface StravaUploadButtonProps {
  runId: string;
  /** The server never gets a test run, so it has nothing to upload. */
  isTestRun?: boolean;
}

export function StravaUploadButton({
  runId,
  isTestRun,
}: StravaUploadButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const isOff = useServerInfo()?.strava === false;
  const run = useApiQuery('getRun', { params: { id: runId } }, { enabled: !isTestRun }).data;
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
        disabled={isOff || isTestRun}
        onPress={upload.start}
      />
      {(isOff || isTestRun) && (
        <AppText variant="caption" ink="muted" centred>
          {t(isOff ? 'strava.notConfigured' : 'strava.testRun')}
        </AppText>
      )}
    </>
  );
}

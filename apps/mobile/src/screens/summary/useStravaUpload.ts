import { isApiError } from '@orienteering/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/kit';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useApi';
import { connectStrava, uploadRun } from '../../services/strava';
import { describeError } from '../../utils/format';

interface StravaUpload {
  start(): void;
  busy: boolean;
  activityId: string | undefined;
}

/** Without a link, or with one that Strava has revoked, it connects first and then carries on. */
export function useStravaUpload(runId: string): StravaUpload {
  const { t } = useTranslation();
  const { stravaLinked } = useAccount();
  const upload = useAction(() => uploadRun(runId), {
    onSuccess: () => showToast(t('strava.uploaded')),
    onError(error): void {
      if (isApiError(error, 'strava_unlinked')) connect.mutate();
      else
        showToast(describeError(error), isApiError(error, 'pending_sync') ? 'warning' : 'danger');
    },
  });
  const connect = useAction(connectStrava, {
    onSuccess(linked): void {
      if (linked) upload.mutate();
    },
  });
  return {
    start: () => (stravaLinked ? upload.mutate() : connect.mutate()),
    busy: upload.isPending,
    activityId: upload.data,
  };
}

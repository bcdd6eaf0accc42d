import { ApiError, STRAVA_RETURN_CHANNEL } from '@orienteering/core';
import { i18n } from '../../i18n';
import type * as phone from './consent';

let abandonLast = (): void => {};

// A window that has gone to another site cannot be watched, so a closed one goes unnoticed and
// the wait ends only with an answer or the next try.
export const askForConsent: typeof phone.askForConsent = async (pageFor) => {
  // Opened before the request, while the browser still counts it as part of the tap.
  const popup = window.open('', '_blank', 'popup,width=520,height=720');
  if (!popup) throw new ApiError('forbidden', i18n.t('strava.popupBlocked'));
  try {
    popup.location.href = await pageFor('browser');
  } catch (error) {
    popup.close();
    throw error;
  }

  abandonLast();
  const channel = new BroadcastChannel(STRAVA_RETURN_CHANNEL);
  return new Promise<string | null>((resolve) => {
    abandonLast = () => resolve(null);
    channel.onmessage = ({ data }: MessageEvent<string>) => resolve(data);
  }).finally(() => channel.close());
};

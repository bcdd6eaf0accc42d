import { ApiError, isApiError } from '@orienteering/core';
import { i18n } from '../../i18n';
import { api } from '../api';
import { session } from '../session';
import { askForConsent } from './consent';

// Strava asks for at least a second between polls, and usually needs under two.
const POLL_WAITS_MS = [1500, 1500, 2000, 3000, 5000, 8000, 10_000];

function noteUnlinked(): void {
  const { user } = session.get();
  if (user) session.updateUser({ ...user, stravaLinked: false });
}

/** Resolves to false when the user backs out. */
export async function connectStrava(): Promise<boolean> {
  const query = await askForConsent(
    async (client) => (await api.connectStrava({ body: { client } })).url,
  );
  const answer = new URLSearchParams(query ?? '');
  const code = answer.get('code');
  if (!code) return false;
  const body = { code, state: answer.get('state') ?? '', scope: answer.get('scope') ?? '' };
  session.updateUser(await api.linkStrava({ body }));
  return true;
}

export async function disconnectStrava(): Promise<void> {
  await api.disconnectStrava();
  noteUnlinked();
}

/** Resolves to the activity's id. Calling again carries on with the same upload. */
export async function uploadRun(participantId: string): Promise<string> {
  try {
    for (const waitMs of [0, ...POLL_WAITS_MS]) {
      await new Promise((resolve) => setTimeout(resolve, waitMs));
      const { activityId } = await api.uploadToStrava({ body: { participantId } });
      if (activityId) return activityId;
    }
  } catch (error) {
    if (isApiError(error, 'strava_unlinked')) noteUnlinked();
    throw error;
  }
  throw new ApiError('upstream', i18n.t('strava.slow'));
}

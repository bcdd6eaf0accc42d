import { STRAVA_RETURN_LINK } from '@orienteering/core';
import { openAuthSessionAsync } from 'expo-web-browser';

/**
 * Shows Strava's consent page in the system browser. Resolves to the query string of its answer,
 * or to null when the user closes it.
 */
export async function askForConsent(
  pageFor: (client: 'phone' | 'browser') => Promise<string>,
): Promise<string | null> {
  const result = await openAuthSessionAsync(await pageFor('phone'), STRAVA_RETURN_LINK);
  return result.type === 'success' ? (/\?([^#]*)/.exec(result.url)?.[1] ?? null) : null;
}

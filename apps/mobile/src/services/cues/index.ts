import * as Speech from 'expo-speech';
import { i18n } from '../../i18n';
import { recorder } from '../race';
import { announcementOf, type Announcement } from './announcement';
import { speaker } from './speaker';

export { describeMissing } from './announcement';

/** It cuts in rather than queueing, since some engines never report that they have finished. */
async function say(text: string): Promise<void> {
  await Speech.stop();
  await new Promise<unknown>((resolve) => {
    const over = (): void => resolve(null);
    Speech.speak(text, { language: i18n.language, onDone: over, onStopped: over, onError: over });
  });
}

let latest: Announcement | null = null;

/** Uses no timer, as Android stalls them in the background. No part's failure stops another. */
export async function announce(announcement: Announcement): Promise<void> {
  const { sound, speech } = announcement;
  if (!sound && !speech) return;
  latest = announcement;
  if (sound) speaker.vibrate(sound);
  // A phone call keeps the session from opening.
  await speaker.open().catch(() => {});
  await Promise.allSettled([sound && speaker.play(sound), speech && say(speech)]);
  if (latest === announcement) await speaker.close().catch(() => {});
}

/** Sounds, vibrates and speaks for each race, with or without a screen. */
export function announceCues(): void {
  recorder.onCues((cues) => {
    void announce(announcementOf(cues, recorder.get().race!, recorder.nowMs()));
  });
}

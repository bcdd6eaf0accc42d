import { Asset } from 'expo-asset';
import { SOUNDS } from './sounds';
import type { Speaker } from './speaker';

export const speaker: Speaker = {
  async open() {},
  async close() {},
  // expo-audio leaves a refused playback as an unhandled rejection.
  play: (sound) => new Audio(Asset.fromModule(SOUNDS[sound].file).uri).play(),
  vibrate(sound) {
    // After a reload, a page may not vibrate until it has been touched. Safari never does.
    if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(SOUNDS[sound].buzz);
  },
};

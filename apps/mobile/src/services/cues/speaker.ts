import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { SOUNDS, type Sound } from './sounds';

const players: Partial<Record<Sound, AudioPlayer>> = {};

export const speaker = {
  /** Without this session, iOS mutes both sound and speech when locked or switched to silent. */
  async open(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
  },

  /** Gives the runner's music its volume back. */
  close: (): Promise<void> => setIsAudioActiveAsync(false),

  /** Resolves when the sound is over. */
  async play(sound: Sound): Promise<void> {
    // Left to itself, a player that finishes closes the session in the middle of the speech.
    const options = { keepAudioSessionActive: true };
    const player = (players[sound] ??= createAudioPlayer(SOUNDS[sound].file, options));
    // A new player cannot seek until it has loaded.
    if (player.currentTime > 0) await player.seekTo(0);
    await new Promise<void>((resolve) => {
      const progress = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (!didJustFinish) return;
        progress.remove();
        resolve();
      });
      player.play();
    });
  },

  /** Not haptics, which iOS withholds from an app in the background. */
  vibrate(sound: Sound): void {
    const { buzz } = SOUNDS[sound];
    // iOS has one length of buzz, and reads a pattern as the pauses before each.
    const pauses = buzz.filter((_, index) => index % 2 === 1);
    Vibration.vibrate([0, ...(Platform.OS === 'ios' ? pauses : buzz)]);
  },
};
export type Speaker = typeof speaker;

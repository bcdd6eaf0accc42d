import { raceClocks, type DeviceFix } from '../race';
import type { FixListener, Gps } from './types';

// expo-location's web watch loses its fixes once any other watch exists, so this goes direct.

const LIVE = { enableHighAccuracy: true, maximumAge: 0 };
const ASK_AGAIN_AFTER_MS = 1500;
const LOCATE_TIMEOUT_MS = 20_000;

const listeners = new Set<FixListener>();
let watchId: number | undefined;
let silence: ReturnType<typeof setTimeout> | undefined;
/** Safari goes on reporting "prompt" after the user has answered. */
let answer: 'granted' | 'denied' | undefined;

/** A browser repeats a position with its first date, so each is dated on receipt. */
function toDeviceFix({ coords }: GeolocationPosition): DeviceFix {
  const { latitude: lat, longitude: lon, accuracy } = coords;
  return { lat, lon, timestamp: raceClocks.wallMs(), accuracyM: accuracy > 0 ? accuracy : null };
}

/**
 * A watch reports only changes, and while one runs Chromium leaves other requests unanswered.
 * So there is one watch, begun anew whenever it falls silent: a runner standing still keeps a fresh
 * fix, and a jump onto the finish gets its confirmation.
 */
function watchAnew(): void {
  clearTimeout(silence);
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  if (listeners.size === 0) return;
  watchId = navigator.geolocation.watchPosition(
    (position) => {
      clearTimeout(silence);
      silence = setTimeout(watchAnew, ASK_AGAIN_AFTER_MS);
      const fix = toDeviceFix(position);
      for (const listener of listeners) listener(fix, { justRequested: true });
    },
    // With no signal there is nothing to repeat, and the watch goes on by itself.
    () => clearTimeout(silence),
    LIVE,
  );
}

export const gps: Gps = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    const known = state === 'prompt' ? answer : state;
    if (!known) return 'notAsked';
    return known === 'granted' ? 'whileVisible' : 'denied';
  },

  async requestAccess() {
    answer = await gps.locate().then(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    );
  },

  widenAccess: () => gps.requestAccess(),

  watch(listener) {
    listeners.add(listener);
    watchAnew();
    return () => {
      listeners.delete(listener);
      watchAnew();
    };
  },

  locate: () =>
    new Promise<GeolocationPosition>((resolve, reject) => {
      const options = { ...LIVE, timeout: LOCATE_TIMEOUT_MS };
      navigator.geolocation.getCurrentPosition(resolve, reject, options);
    }).then(toDeviceFix),
};

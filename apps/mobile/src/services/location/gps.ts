import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import type { DeviceFix } from '../race';
import { systemSettings } from '../systemSettings';
import type { Gps } from './types';

/** Every fix, unspaced: three seconds of running would cross a small punch circle unseen. */
export const EVERY_FIX = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

// Otherwise Android asks to turn on Google's network location, and a "no" means no GPS either.
const GPS_IS_ENOUGH = { mayShowUserSettingsDialog: false };

export function toDeviceFix({ coords, timestamp, mocked }: Location.LocationObject): DeviceFix {
  const { latitude: lat, longitude: lon, accuracy } = coords;
  // Android reports an unknown accuracy as 0, and iOS an invalid position as a negative one.
  const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
  return { lat, lon, timestamp, accuracyM, ...(mocked && { mocked }) };
}

export const gps: Gps = {
  async access() {
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return canAskAgain ? 'notAsked' : 'denied';
    if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
  },

  async requestAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    // Without this, Android 13 and later hide the notification that says a race is being tracked.
    if (granted && Platform.OS === 'android') {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
  },

  async widenAccess() {
    const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
    if (canAskAgain) await Location.requestBackgroundPermissionsAsync();
    else await systemSettings?.openForApp();
  },

  watch(listener) {
    const watching = Location.watchPositionAsync(
      { ...EVERY_FIX, ...GPS_IS_ENOUGH },
      (location) => listener(toDeviceFix(location)),
      // It fails when access is withdrawn, which `access` reports.
    ).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  async locate() {
    await Location.requestForegroundPermissionsAsync();
    return toDeviceFix(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Highest,
        ...GPS_IS_ENOUGH,
      }),
    );
  },
};

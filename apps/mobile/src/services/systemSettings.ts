import { openSettings } from 'expo-linking';
import { Linking, Platform } from 'react-native';

export interface SystemSettings {
  /** This app's permissions and battery use. */
  openForApp(): Promise<void>;
  /** The phone's location switch, or as near to it as an app may link. */
  openForLocation(): Promise<void>;
  /** Battery saving may pause GPS unless the user exempts this app. */
  restrictsBattery: boolean;
}

const isAndroid = Platform.OS === 'android';

/** Null in a browser, which has no link to its settings. */
export const systemSettings: SystemSettings | null = {
  openForApp: () => openSettings(),
  openForLocation: () =>
    isAndroid ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : openSettings(),
  restrictsBattery: isAndroid,
};

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const EXAMPLE_ID = 'org.example.gpsorienteering';
const ICON_GROUND = '#047857';
const isDevelopment = process.env.APP_VARIANT === 'development';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

const LOCATION_IN_USE = 'Your location punches controls and records your track during a race.';
const LOCATION_ALWAYS =
  'Your location punches controls while the phone is locked. It is recorded only during a race.';

const config: ExpoConfig = {
  name: 'GPS Orienteering',
  slug: 'gps-orienteering',
  scheme: 'gpsorienteering',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_ID || EXAMPLE_ID,
    supportsTablet: true,
    infoPlist: {
      // Lets a locked phone sound its punches.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: isDevelopment,
        // Where this key is present, iOS ignores the one above.
        ...(!isDevelopment && { NSAllowsLocalNetworking: false }),
      },
    },
  },
  android: {
    package: process.env.ANDROID_PACKAGE || EXAMPLE_ID,
    // A backup would carry tracks to Google, and bring back a race that ended long ago.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/monochromeIcon.png',
      backgroundColor: ICON_GROUND,
    },
    permissions: [
      // expo-task-manager schedules persisted jobs. Without this, the first fix crashes the app.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      ...(isDevelopment ? [] : ['android.permission.SYSTEM_ALERT_WINDOW']),
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_IN_USE,
        locationAlwaysAndWhenInUsePermission: LOCATION_ALWAYS,
        locationAlwaysPermission: LOCATION_ALWAYS,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notificationIcon.png',
      },
    ],
    [
      'expo-audio',
      // On Android, background playback adds a media service that only a music player may declare.
      { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the QR code at each control.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptiveIcon.png', imageWidth: 240, backgroundColor: ICON_GROUND },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    './plugins/withStoreBilling.js',
  ],
};

function requireSecureServer(): void {
  if (isDevelopment || process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) return;
  throw new Error(
    'A release build needs EXPO_PUBLIC_API_URL to be an https:// address. ' +
      'For a development build, set APP_VARIANT=development.',
  );
}

function requireMapsKey(): void {
  if (mapsKey) return;
  throw new Error(
    'An Android build needs GOOGLE_MAPS_API_KEY: without it, the first map crashes the app. ' +
      'Create a key for the Maps SDK for Android in the Google Cloud console.',
  );
}

/** The checks run only while a native project is written, so `expo export` needs no settings. */
export default (): ExpoConfig =>
  withInfoPlist(
    withAndroidManifest(config, (android) => {
      requireMapsKey();
      requireSecureServer();
      return android;
    }),
    (ios) => {
      requireSecureServer();
      return ios;
    },
  );

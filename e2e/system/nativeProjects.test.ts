import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

const ROOT = resolve(import.meta.dirname, '../..');
const LEFT_OUT = ['node_modules', 'src', 'test', 'ios', 'android', '.expo'];
const RELEASE = {
  EXPO_PUBLIC_API_URL: 'https://races.example.org',
  GOOGLE_MAPS_API_KEY: 'maps-key',
};

/** Runs `expo prebuild` on a copy of the app, and gives a reader for the files that it writes. */
async function prebuild(platform: string, settings: Record<string, string>) {
  const folder = await mkdtemp(join(tmpdir(), 'orienteering-prebuild-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const source = join(ROOT, 'apps/mobile');
  const app = join(folder, 'mobile');
  const filter = (path: string) =>
    path !== join(source, basename(path)) || !LEFT_OUT.includes(basename(path));
  await cp(source, app, { recursive: true, filter });
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: app,
      env: {
        PATH: process.env.PATH,
        HOME: folder,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...settings,
      },
    },
  );
  return async (path: string) => (await readFile(join(app, path), 'utf8')).replace(/>\s+</g, '><');
}

const INFO_PLIST = 'ios/GPSOrienteering/Info.plist';

test('an Android release declares what a race needs, and no microphone, backup or plain HTTP', async () => {
  const read = await prebuild('android', { ...RELEASE, ANDROID_PACKAGE: 'org.club.races' });
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const declared = [...manifest.matchAll(/<uses-permission [^>]*?permission\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);

  expect(declared.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="maps-key"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="gpsorienteering"');
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
  // Without a launch screen of its own, the app opens on the template's placeholder.
  expect(await read('android/app/src/main/res/values/styles.xml')).toContain(
    'postSplashScreenTheme',
  );
  expect(await read('android/app/build.gradle')).toContain("applicationId 'org.club.races'");
});

test('an iOS release has its background modes and explanations, and needs no maps key', async () => {
  const read = await prebuild('ios', { ...RELEASE, GOOGLE_MAPS_API_KEY: '' });
  const plist = await read(INFO_PLIST);
  const modes = /UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(plist)![1];

  expect(modes).toContain('<string>location</string>');
  expect(modes).toContain('<string>audio</string>');
  for (const use of ['LocationWhenInUse', 'LocationAlwaysAndWhenInUse', 'Camera']) {
    expect(plist).toMatch(new RegExp(`NS${use}UsageDescription</key><string>[^<]*control`));
  }
  expect(plist).not.toContain('NSMicrophoneUsageDescription');
  expect(plist).toContain('NSAllowsArbitraryLoads</key><false/>');
});

test('a development build may use plain HTTP', async () => {
  const read = await prebuild('ios', { APP_VARIANT: 'development' });
  expect(await read(INFO_PLIST)).toContain('NSAllowsArbitraryLoads</key><true/>');
});

test('an Android build stops without a Google Maps key', async () => {
  await expect(prebuild('android', { APP_VARIANT: 'development' })).rejects.toThrow(
    'An Android build needs GOOGLE_MAPS_API_KEY',
  );
});

test.each(['ios', 'android'])(
  'a release for %s stops without an https server',
  async (platform) => {
    await expect(
      prebuild(platform, { ...RELEASE, EXPO_PUBLIC_API_URL: 'http://races.example.org' }),
    ).rejects.toThrow('EXPO_PUBLIC_API_URL to be an https:// address');
  },
);

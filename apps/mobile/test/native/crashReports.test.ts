import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { reportCrash, startCrashReports } from '../../src/services/crashReports';

// The real SDK, over a stand-in for its native half, which would do the sending.
jest.mock('@sentry/react-native', () => {
  const native: Record<string | symbol, jest.Mock> = {};
  require('react-native').NativeModules.RNSentry = new Proxy(native, {
    get: (_, name) => (native[name] ??= jest.fn(async () => null)),
  });
  // It starts an interval that would keep Jest alive.
  const interval = jest.spyOn(globalThis, 'setInterval').mockReturnValue(0 as never);
  const sdk = jest.requireActual('@sentry/react-native');
  interval.mockRestore();
  return sdk;
});

const native: Record<string, jest.Mock> = NativeModules.RNSentry;

const SECRETS = {
  position: '59.331257',
  token: 'kXq3vR-8ZpLmN2tYwA5sD7fG_hJ9cB1eU4iO6aQxWzE',
  email: 'runner@example.test',
  host: 'club.example',
  code: 'ABKXYZ',
  tile: '18029/9637',
};

test('nothing is started or sent without a DSN', async () => {
  startCrashReports('');
  reportCrash(new Error('Unheard'));
  await Sentry.flush();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
  expect(native.captureEnvelope).not.toHaveBeenCalled();
});

test('a report keeps the fault and the model, and nothing about the runner', async () => {
  const { position, token, email, host, code, tile } = SECRETS;
  const url = `https://${host}/magic?token=${token}`;
  native.initNativeSdk!.mockResolvedValue(true);
  native.fetchNativeDeviceContexts!.mockResolvedValue({
    user: { email },
    contexts: { device: { model: 'Phone 1', name: email } },
    breadcrumbs: [{ category: 'http', data: { url: `https://${host}/tiles/15/${tile}` } }],
  });
  // A release build, which does not ask Metro about stacks.
  Object.assign(globalThis, { __DEV__: false });
  startCrashReports('http://key@127.0.0.1/1');

  Sentry.addBreadcrumb({ message: `Fix at ${position}` });
  const cause = new Error(`GET ${url} gave no /tiles/15/${tile}`);
  reportCrash(
    new TypeError(`No run for ${email} in ${code} at ${position}, by ${token}`, { cause }),
  );
  reportCrash({ lat: Number(position), code });
  await Sentry.flush();

  const sent = native.captureEnvelope!.mock.calls.map(([bytes]) => atob(bytes)).join('\n');
  expect(native.captureEnvelope).toHaveBeenCalledTimes(2);
  expect(sent).toContain('"type":"TypeError","value":"No run for [removed] in [removed] at');
  expect(sent).toContain('"model":"Phone 1"');
  for (const secret of Object.values(SECRETS)) expect(sent).not.toContain(secret);
  expect(native.addBreadcrumb).not.toHaveBeenCalled();
  expect(native.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableNetworkBreadcrumbs: false }),
  );
});

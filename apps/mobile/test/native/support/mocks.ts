// Stand-ins for native code. A test file may replace any of them with its own `jest.mock`.

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-sqlite/kv-store', () => require('./storage').keyValueStore);
jest.mock('expo-secure-store', () => require('./storage').secureStore);
jest.mock('react-native-maps', () => require('./maps'));
jest.mock('../../../src/services/api/connect', () => require('./connect'));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `gpsorienteering://${path.replace(/^\//, '')}`,
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  })),
}));

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

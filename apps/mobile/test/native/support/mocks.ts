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

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => require('../../support/nodeSql').openNodeSql(),
}));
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

// Loaded as on a phone. Seeing Node's Buffer, it would take Expo's UTF-8 decoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    Object.assign(globalThis, { Buffer });
  }
});

jest.mock('expo-location', () => require('./location').location);
jest.mock('expo-task-manager', () => require('./location').taskManager);
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

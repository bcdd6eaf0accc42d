const [modulesToSkip, ...otherPatterns] = require('jest-expo/jest-preset').transformIgnorePatterns;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/support/mocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  // @exodus/bytes ships only as ES modules, so it needs compiling too.
  transformIgnorePatterns: [modulesToSkip.replace('(?!(', '(?!(@exodus|'), ...otherPatterns],
});

// The first render of a run also compiles the app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };

/** Packages that publish untranspiled or ESM-only code. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@notifee',
  '@sentry',
  '@shopify',
  'nativewind',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/__mocks__', '<rootDir>/plugins'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
  ],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  // The first test of a file also waits for React Native's lazily loaded modules to be transpiled.
  testTimeout: 120_000,
};

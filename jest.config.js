const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship only ES modules or untranspiled source, by the start of their names. */
const TRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'expo',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory-native',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/packages'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/setup/environment.js',
  // The first render in a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // As in Metro, the domain package shares the app's copies instead of loading the server's.
  moduleNameMapper: {
    '^(zod|moment|moment-timezone)$': '<rootDir>/node_modules/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', 'react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/unmount.ts',
    '<rootDir>/test/setup/libraryMocks.ts',
    '<rootDir>/test/setup/queryTimers.ts',
  ],
};

const preset = require('jest-expo/jest-preset');

const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  'expo',
  'kdbush',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  // lucide ships .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
  // The first test of a file also pays for transforming React Native when the cache is empty.
  testTimeout: 60_000,
};

// These packages ship untranspiled modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'iconsax-react-nativejs',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

const sharedOptions = {
  resolver: 'react-native-reanimated/jest/resolver',
  modulePathIgnorePatterns: ['<rootDir>/(server/target|.cache|dist)/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/contract/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsole.js'],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFiles: ['<rootDir>/dev/testing/mockNativeModules.js'],
  };
}

module.exports = {
  maxWorkers: process.env.CI ? '100%' : '50%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

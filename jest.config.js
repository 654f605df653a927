const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@notifee',
  '@gorhom',
  '@?firebase',
  'immer',
  'nanoid',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/tests/app'],
    testMatch: ['**/*.test.{js,jsx}'],
    transform: { '\\.(jsx?|mjs|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: ['<rootDir>/tests/app/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 180000,
  maxWorkers: 2,
};

const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@sayem314',
  'immer',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

function under(platform, tests) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/src/platform/testing/nativeModules.js'],
    roots: ['<rootDir>/__tests__'],
    testMatch: [`<rootDir>/__tests__/${tests}.test.ts?(x)`],
    transformIgnorePatterns: [
      `node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each platform compiles every module afresh, so Android runs only what differs on it.
  projects: [under('ios', '*'), under('android', '{platform,tablet}*')],
};

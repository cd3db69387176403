const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
  '@gorhom',
];

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Every test runs once. Those of what exists only on a phone run on both platforms.
module.exports = {
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.phone.test.ts?(x)'])],
};

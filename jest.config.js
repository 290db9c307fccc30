const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  '@?expo',
  'immer',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`];

/** Screens and real services run once under each platform's preset. */
function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // Its compiled copy logs worklet errors under Jest.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpLibraries.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/phone/**/*.test.ts'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/phone/'],
      transformIgnorePatterns,
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};

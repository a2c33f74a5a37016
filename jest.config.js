const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const untranspiledPackages = ['@gorhom', '@shopify/flash-list', 'victory-native', '@rnmapbox', 'cheap-ruler'];

// Tests of components and device adapters run under both presets; platform-independent logic runs once.
const testMatchByPlatform = {
  ios: ['<rootDir>/src/**/*.test.ts?(x)'],
  android: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: Object.entries(testMatchByPlatform).map(([platform, testMatch]) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      // Metro uses this package's source too. Its compiled worklets capture all of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // These two select the same packages' CommonJS builds.
      '^axios$': require.resolve('axios'),
      '^(victory(-(?!native|vendor)[a-z-]+)?)(/es)?$': '<rootDir>/node_modules/$1/lib',
    },
    globalSetup: '<rootDir>/src/testing/startApiServer.ts',
    globalTeardown: '<rootDir>/src/testing/stopApiServer.ts',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpJest.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${untranspiledPackages.join('|')}|`),
    ),
  })),
};

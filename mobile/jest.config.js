const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.ts$'],
  testEnvironment: '<rootDir>/test/environment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native-modules.tsx'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Node's build of axios, since a phone's XMLHttpRequest is native code.
    '^axios$': require.resolve('axios'),
  },
  // These ship as ES modules or with Flow types, and need Babel.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|nativewind|@shopify|@noble|@scure|@reduxjs|immer|react-redux|gifted-charts))',
  ],
});

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  testTimeout: 180_000,
  maxWorkers: 2,
};

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  globalSetup: './test/startApiServer.js',
  globalTeardown: './test/stopApiServer.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify/flash-list|standard-navigation)',
  ],
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Every test runs twice, on the files that each phone's bundle would pick. */
const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests'],
  moduleNameMapper: { '^#common/(.*)$': '<rootDir>/../common/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/nativeModules.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm', '@shopify|uuid'),
  ),
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };

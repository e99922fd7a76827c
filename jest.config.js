process.env.TZ = 'Europe/Warsaw';

const UNTRANSPILED_PACKAGES =
  '\\.pnpm|react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@exodus/bytes|@mdi/font|@dr\\.pogodin';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.ts?(x)']),
    // Tests without components or adapters do not depend on the platform, so they run once.
    createProject('android', ['<rootDir>/**/*.test.tsx', '<rootDir>/platform/**/*.test.ts']),
  ],
};

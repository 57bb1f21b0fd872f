const ES_MODULES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|p-queue|p-timeout';
const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULES}))`];

// Files that end in .phone.test run under both phone presets; the rest are plain logic, and run in Node.
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/__tests__/support/phoneSetup.ts'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      // Without this, each use of Math goes through Jest's sandbox, and the geometry tests take three times as long.
      sandboxInjectedGlobals: ['Math'],
      roots: ['<rootDir>/__tests__', '<rootDir>/src'],
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', isServer: true } }] },
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};

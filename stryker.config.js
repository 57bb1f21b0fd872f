const { projects } = require('./jest.config');

// The example tests alone, so the score owes nothing to the recordings or to random input.
// Each part runs only its own tests, since every mutant loads every test file of its part.
const PARTS = {
  rules: { mutate: ['src/lib/badge/*.ts', 'src/lib/loading/*.ts'], tests: ['lib/badge/*'] },
  parsing: { mutate: ['src/services/nws/parse/*.ts'], tests: ['services/nws/parse/*'] },
  controller: {
    mutate: [
      'src/store/conditions/{controller,healing,visit,view,state,snapshots,locator}.ts',
      'src/services/nws/heldGrid.ts',
    ],
    tests: ['store/conditions/*', 'lib/badge/outlook'],
  },
};
const part = process.env.MUTATE;
const { mutate, tests } = PARTS[part];
const testMatch = tests.map((name) => `**/__tests__/${name}.test.ts`);

const testEnvironment = require.resolve('./__tests__/support/failFastEnvironment.js');

module.exports = {
  mutate,
  testRunner: 'jest',
  jest: {
    config: {
      ...projects.find(({ displayName }) => displayName === 'logic'),
      projects: [],
      testMatch,
      testEnvironment,
    },
  },
  coverageAnalysis: 'perTest',
  concurrency: 3,
  timeoutMS: 15_000,
  thresholds: { high: 95, low: 95, break: 95 },
  reporters: ['clear-text', 'progress-append-only', 'json'],
  jsonReporter: { fileName: `reports/mutation/${part}.json` },
  // A second run tries only what has changed.
  incremental: true,
  incrementalFile: `.cache/mutation-${part}.json`,
  tempDirName: `.stryker-tmp/${part}`,
  clearTextReporter: { reportTests: false, logTests: false },
  ignorePatterns: [
    '/server',
    '/dist',
    '/e2e',
    '/docs',
    '/assets',
    '/.cache',
    '/.stryker-tmp',
    '/.data',
    '/.expo',
    '/test-results',
  ],
  disableTypeChecks: false,
};

const { projects } = require('./jest.config');

// The quick example tests alone, so the score owes nothing to the recordings or to random input.
const testMatch = ['**/__tests__/lib/badge/*.test.ts', '**/__tests__/services/nws/parse/*.test.ts'];

module.exports = {
  mutate: ['src/lib/badge/*.ts', 'src/lib/weather/readings.ts', 'src/services/nws/parse/*.ts'],
  testRunner: 'jest',
  jest: { config: { ...projects.find(({ displayName }) => displayName === 'logic'), projects: [], testMatch } },
  coverageAnalysis: 'perTest',
  concurrency: 3,
  timeoutMS: 30_000,
  thresholds: { high: 95, low: 95, break: 95 },
  reporters: ['clear-text', 'progress-append-only', 'html', 'json'],
  clearTextReporter: { reportTests: false, logTests: false },
  ignorePatterns: ['/server', '/dist', '/e2e', '/docs', '/assets', '/.cache', '/.data', '/.expo', '/test-results'],
  disableTypeChecks: false,
};

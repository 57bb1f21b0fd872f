const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const SOURCE = ['index.ts', 'App.tsx', '{src,contract/src,server/src,fixtures,scripts}/**/*.{ts,tsx}'];

const REACT = ['App.tsx', 'src/**/*.{ts,tsx}', '__tests__/**/*.tsx'];
const reactRules = expo.flatMap(({ rules = {} }) => Object.keys(rules)).filter((name) => name.startsWith('react'));
const off = (names) => Object.fromEntries(names.map((name) => [name, 'off']));

module.exports = defineConfig([
  { ignores: ['**/dist/', '.expo/', '.cache/', '.stryker-tmp/', 'reports/', 'test-results/', 'ios/', 'android/'] },
  expo,
  {
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: ['tsconfig.json', 'server/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'max-lines': ['error', 300],
      // TypeScript checks these.
      ...off([
        'import/no-unresolved',
        'import/export',
        '@typescript-eslint/no-redeclare',
        'react/no-direct-mutation-state',
        'react/require-render-return',
        'react/no-this-in-sfc',
      ]),
    },
  },
  // React's rules are the slowest, so they run only where there is React.
  { ignores: REACT, rules: off(reactRules) },
  // Playwright reads a fixture's needs from its first parameter, which may be empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  // A log line could hold a coordinate.
  { files: ['src/**'], rules: { 'no-console': 'error' } },
]);

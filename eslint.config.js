import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data', 'test-results']),
  tseslint.configs.recommended,
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    // TypeScript already checks imports, and these rules parse every dependency to do it again.
    files: ['apps/mobile/**'],
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-unresolved', 'no-named-as-default']
        .concat('no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['packages/*/src/**', 'apps/*/src/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }],
    },
  },
  {
    // Metro's assets, Jest's mocks and CommonJS configuration all load through require().
    files: ['apps/mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/playwright-report/',
    'apps/server/',
    'packages/api-client/src/schema.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
  },
  {
    // The compiler checks imports and exports in TypeScript; these rules would parse every dependency again.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['apps/mobile/index.tsx', 'apps/mobile/{app,components,lib}/**', 'packages/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@|\\.{1,2})/(.*/)?(dev|e2e|tests)(/|$)',
              message: 'Product code must not import from dev/, e2e/ or tests/.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright fixtures call a function named `use`, which is not the React hook.
    files: ['apps/mobile/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

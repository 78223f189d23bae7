const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

const tests = ['**/*.test.{ts,tsx}', 'testing/**'];

// Each folder may import only from those after it.
const layers = [
  'screens',
  'components',
  'context',
  'storage',
  'data',
  'models',
  'styles',
  'utils',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  prettier,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: layers.map(layer => `${layer}/**`),
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: layers.slice(1).map((layer, index) => ({
            target: layer,
            from: ['navigation', ...layers.slice(0, index + 1)],
          })),
        },
      ],
    },
  },
  {
    files: ['data/**', 'models/**', 'utils/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)|/(storage|styles|device)/',
              message: 'Rules stay pure: no React, Expo or storage.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules stay pure: take the time as an argument.',
        },
      ],
    },
  },
]);

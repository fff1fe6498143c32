const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // React Native's Text renders apostrophes and quotes as typed.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**', 'modules/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass the behaviour in from dev/.' }],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev', '**/dev/**'], message: 'Production code must not import dev/.' }] },
      ],
    },
  },
]);

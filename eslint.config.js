import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'server/faults/**'];
const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const server = ['@workplace/server', '**/server/src/**'];
const mobile = ['@workplace/mobile', '**/mobile/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'mobile/{ios,android}', '**/*-env.d.ts']),
  expo,
  {
    // TypeScript checks imports, and knows the workspaces and the @/ alias.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // A query that is not awaited can outlive its transaction.
    files: ['server/src/**/*.ts'],
    ignores: tests,
    languageOptions: { parser: typescript.parser, parserOptions: { project: './tsconfig.json' } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['domain/**'],
    rules: {
      ...forbid(
        'The domain imports neither side, and does no I/O.',
        ...server,
        ...mobile,
        'node:*',
        'react*',
        'expo*',
      ),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  { files: ['server/**'], rules: forbid('Share code with the app through the domain.', ...mobile) },
  {
    files: ['mobile/**'],
    ignores: tests,
    rules: forbid('Share code with the server through the domain.', ...server),
  },
  {
    files: ['mobile/{app,components}/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}/]', message: 'Use a colour from constants/theme.' },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text on screen goes through i18next.' },
      ],
    },
  },
]);

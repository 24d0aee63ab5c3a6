import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/testing/**', 'e2e/**', 'checks/**'];

const mayNotImport = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }],
  },
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'data/',
    'data-demo/',
    'test-results/',
    '**/.unfinished/',
    '.cache/',
    'mobile/src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['mobile/**/*.ts', 'mobile/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro assets, Expo config plugins and Jest mocks are loaded with require.
    files: ['mobile/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(['core/**'], ['node:*', 'react', 'react-native', '**/server/**', '**/mobile/**']),
  mayNotImport(['server/**'], ['@timeline/mobile', '**/mobile/**']),
  mayNotImport(['mobile/src/**'], ['@timeline/server', '**/server/**']),
);

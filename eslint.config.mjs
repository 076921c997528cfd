import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importDirections } from './tools/lint/importDirections.mjs';
import { phoneRules } from './tools/lint/phoneRules.mjs';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const EXERCISE_DATA = ['tools/exercises/{families,advice}/**'];
const CODE_LINES = { skipBlankLines: true, skipComments: true };

export default tseslint.config(
  {
    ignores: [
      'dist*/',
      'android/',
      'ios/',
      '.expo/',
      'test-results/',
      'playwright-report/',
      'src/uniwind.d.ts',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,tools}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{src,tools}/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...EXERCISE_DATA],
    rules: {
      complexity: ['error', { max: 20, variant: 'modified' }],
      'max-lines': ['error', { max: 400, ...CODE_LINES }],
      'max-lines-per-function': ['error', { max: 150, ...CODE_LINES }],
    },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: TESTS, ...reactHooks.configs.flat.recommended },
  { files: ['src/**/*.{ts,tsx}'], ignores: TESTS, ...phoneRules },
  importDirections(TESTS),
);

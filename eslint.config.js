const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Production code imports nothing from dev/ or test/.',
};
const SERVER_IMPORTS = {
  regex: '(^|/)functions/src|^firebase-',
  message: 'The app calls the server; it never imports it.',
};
const APP_IMPORTS = { regex: '^(@/|react|expo|firebase/)', message: 'The server and domain/ import no app code.' };
const FIREBASE_IMPORTS = { regex: '^firebase(/|$)', message: 'Only src/services imports firebase.' };
const PAGE_IMPORTS = { regex: '^@/pages/', message: 'Only src/navigation and App import a page.' };
const PARENT_IMPORTS = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias to leave a feature directory.' };
const IO_IMPORTS = { regex: '^(node:|firebase)', message: 'domain/ performs no I/O.' };

const restrictImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', '.dev-data', 'test-results', 'android', 'ios']),
  expoConfig,
  {
    // tsc checks imports; these rules would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, which can be empty.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  restrictImports(['domain/src/**'], [APP_IMPORTS, SERVER_IMPORTS, IO_IMPORTS]),
  restrictImports(['functions/src/**'], [APP_IMPORTS]),
  restrictImports(['src/**'], [SERVER_IMPORTS, FIREBASE_IMPORTS, PAGE_IMPORTS, PARENT_IMPORTS]),
  restrictImports(['index.ts', 'src/App.tsx', 'src/navigation/**'], [SERVER_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(['src/services/**', 'src/types/**'], [SERVER_IMPORTS, PAGE_IMPORTS]),
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/constants/colors.*'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Intl'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a color token.' },
        { selector: "BinaryExpression > Literal[value='web']", message: 'The dev entry point passes fakes in.' },
      ],
    },
  },
]);

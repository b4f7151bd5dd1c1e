import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/test/**', '**/__tests__/**', 'e2e/**'];

const workspaces = (...names) => ({
  regex: `^(@midmar/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'See the dependency rules in docs/architecture.md.',
});

const forbidImports = (files, patterns, ignores = []) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const outsideApp = workspaces('server', 'dev', 'e2e', 'bench');

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/test-results',
    '**/playwright-report',
    'app/android',
    'app/ios',
  ]),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      // React Navigation learns the app's routes from such an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowWithName: '^RootNavigator$'},
      ],
      '@typescript-eslint/no-extraneous-class': [
        'error',
        {allowWithDecorator: true},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowNumber: true},
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [...tests, '**/*.{js,cjs,mjs}', '**/*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    // Metro, Babel and Jest load these as CommonJS.
    files: ['app/**/*.js', 'app/__tests__/**'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  forbidImports(
    ['core/**'],
    [
      workspaces('app', 'server', 'dev', 'e2e', 'bench'),
      {regex: '^node:', message: 'core does no I/O.'},
    ],
  ),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  forbidImports(['server/**'], [workspaces('app', 'dev', 'e2e', 'bench')]),
  forbidImports(['app/**'], [outsideApp]),
  forbidImports(
    ['app/**'],
    [
      outsideApp,
      {
        regex: '^\\.{1,2}/(.*/)?native(/|$)',
        message: 'Only index.js imports the native services.',
      },
    ],
    ['app/index.js', 'app/services/native/**'],
  ),
);

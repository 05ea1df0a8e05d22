import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PRODUCT_FILES = [
  'index.js',
  'App.tsx',
  '{src,domain/src,functions/src,console/src}/**/*.{ts,tsx}',
];

const COLOR_PATTERN = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\b(rgb|hsl)a?\(/i`;
const COLOR_MESSAGE = 'Take colours from src/config/theme.ts.';

function forbidDirectories(directories, options) {
  return {
    regex: String.raw`^(\.\.?/)+(src/)?(${directories.join('|')})(/|$)`,
    message: 'This import crosses a layer boundary; see docs/architecture.md.',
    ...options,
  };
}

function forbidLayers(...directories) {
  return forbidDirectories(directories, {
    regex: String.raw`^(\.\./)+(${directories.join('|')})(/|$)`,
    allowTypeImports: true,
  });
}

function forbidPackages(regex, message) {
  return { regex, message, allowTypeImports: true };
}

const NO_DEV_CODE = forbidDirectories(['dev', 'test', 'bench'], {
  message: 'Product code must work with dev/, test/ and bench/ deleted.',
});
const NO_PHONE_ADAPTERS = forbidDirectories(['phone'], {
  message: 'Only index.js and dev/phone import src/phone; use the ports.',
});
const NO_SERVER_CODE = {
  regex: String.raw`^(@daylit/functions|firebase-admin|firebase-functions|(\.\.?/)+(functions|console)/src)(/|$)`,
  message: 'Clients reach the server only through the contract in @daylit/domain.',
};
const NO_OTHER_WORKSPACE = {
  regex: String.raw`^(\.\./)+((domain|functions|console)/)?src/`,
  message: 'Share code between workspaces through @daylit/domain.',
};
const NO_FIREBASE = forbidPackages('^firebase(/|$)', 'Reach Firebase through src/services.');
const NO_REDUX = forbidPackages('^react-redux$', 'Reach the store through src/hooks.');
const NO_PLATFORM = forbidPackages('^(node:|firebase|react|expo)', 'domain/ has no I/O or UI.');

const APP_BOUNDARIES = [NO_DEV_CODE, NO_SERVER_CODE, NO_PHONE_ADAPTERS];
const VIEW_LAYERS = ['screens', 'components'];

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'out', 'screens', '.dev-data', 'test-results', '**/dist']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{js,cjs}', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', '{src,domain,functions,console,dev,bench}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,console,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: { 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/config/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
      ],
    },
  },

  // A later entry replaces an earlier one for the files that both match.
  restrictImports(['dev/**', 'bench/**'], [NO_PHONE_ADAPTERS], ['dev/phone/**']),
  restrictImports(['domain/**'], [NO_DEV_CODE, NO_SERVER_CODE, NO_OTHER_WORKSPACE, NO_PLATFORM]),
  restrictImports(['functions/**'], [NO_DEV_CODE, NO_OTHER_WORKSPACE]),
  restrictImports(['App.tsx', 'src/**', 'console/**'], APP_BOUNDARIES),
  restrictImports(['index.js', 'src/phone/**'], [NO_DEV_CODE, NO_SERVER_CODE]),
  restrictImports(
    ['src/screens/**', 'src/components/**'],
    [...APP_BOUNDARIES, NO_FIREBASE, NO_REDUX, forbidLayers('store', 'services')],
  ),
  restrictImports(['src/hooks/**'], [...APP_BOUNDARIES, forbidLayers(...VIEW_LAYERS)]),
  restrictImports(['src/store/**'], [...APP_BOUNDARIES, forbidLayers(...VIEW_LAYERS, 'hooks')]),
  restrictImports(
    ['src/services/**'],
    [...APP_BOUNDARIES, forbidLayers(...VIEW_LAYERS, 'hooks', 'store')],
  ),
);

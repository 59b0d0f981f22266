const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const privacyConfig = require('./eslint.privacy');

const TEST_FILES = ['e2e/**', '**/*.test.*', '**/testing/**'];

/** Returns zones that forbid the `src/` directory `target` to import the directories `sources`. */
function forbidImports(target, sources) {
  return sources.map((source) => ({
    target: `./src/${target}`,
    from: `./src/${source}`,
    message: `Imports point one way: src/${target} must not import src/${source}.`,
  }));
}

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks', 'theme'];
const NATIVE_ADAPTER_ZONE = {
  target: ['./src/!(services)/**/*', './src/*.ts?(x)', './src/services/*.ts?(x)', './dev/**/*'],
  from: './src/services/native/**/*',
  message: 'Only index.ts imports src/services/native.',
};

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', '**/dist/', '**/.expo/', 'test-results/', 'coverage/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**', 'dev/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: './dev', message: 'dev/ is not shipped.' },
            NATIVE_ADAPTER_ZONE,
            ...forbidImports('domain', [...UI_DIRECTORIES, 'store', 'services', 'i18n']),
            ...forbidImports('services', [...UI_DIRECTORIES, 'store']),
            ...forbidImports('store', UI_DIRECTORIES),
            ...forbidImports('hooks', ['screens', 'components']),
            ...forbidImports('components', ['screens']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*', '@react*'], message: 'The domain is pure.' }] },
      ],
    },
  },
  privacyConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);

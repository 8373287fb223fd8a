const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.ts'];

const DEV_CODE = {
  regex: '^[./]+/(dev|tests)/',
  message: 'Production code never imports dev/ or tests/.',
};
const SERVER_CODE = {
  regex: '^firebase-(admin|functions)|/functions/src/',
  message: 'The app never imports the server.',
};
const APP_CODE = {
  regex: '^(react|expo|@react|firebase($|/))|^[./]+/src/',
  message: 'Only the app imports React, Expo and the Firebase client.',
};
const FIREBASE_CLIENT = {
  regex: '^firebase($|/)',
  allowTypeImports: true,
  message: 'Only src/services/firebase imports firebase.',
};
const UPPER_LAYERS = {
  regex: '/(features|navigation)/',
  message: 'Shared code never imports a feature or the navigator.',
};
const RAW_PRIMITIVES = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert', 'Switch'],
  allowTypeImports: true,
  message: 'Use the design system in src/components.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }],
    },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // Services and accounts are plain objects of functions, which never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' },
    },
  },
  restrictImports(['domain/**'], [APP_CODE, SERVER_CODE]),
  restrictImports(['functions/**'], [APP_CODE]),
  restrictImports(['index.ts', 'src/**'], [SERVER_CODE, FIREBASE_CLIENT, RAW_PRIMITIVES]),
  restrictImports(
    ['src/{components,hooks,services,stores,theme}/**'],
    [SERVER_CODE, FIREBASE_CLIENT, UPPER_LAYERS],
  ),
  restrictImports(['src/services/firebase/**'], [SERVER_CODE, UPPER_LAYERS]),
);

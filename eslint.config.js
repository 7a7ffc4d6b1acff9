const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', '**/test/**'];

function forbidWorkspaces(...names) {
  return {
    regex: `^(@chipless/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    message: 'Imports point one way: dev to mobile and server, and those two to core.',
  };
}

const testSupport = { regex: '/(test|bench)/', message: 'Production code must not import tests.' };

const dateFnsRoot = { regex: '^date-fns$', message: 'Import each function by its path.' };

const deviceLibraries = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
    '@kingstinct/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@rnmapbox/*',
    'react-native-health-connect',
    'react-native-view-shot',
  ],
  message: 'Only mobile/src/native/ imports device libraries.',
};

const deviceApis = {
  regex: '^react-native$',
  importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
  message: 'Use the Device interface, or Dialog in place of Alert.',
};

const nativeAdapters = {
  regex: '^\\..*/native(/|$)',
  message: 'Only an entry point imports the native adapters.',
};

const userInterface = {
  regex: '^react($|-)|/(components|hooks|screens)/',
  allowTypeImports: true,
  message: 'This code also runs with no user interface.',
};

const nodeModules = { regex: '^node:', message: 'core also runs on the phone and does no I/O.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...patterns, testSupport, dateFnsRoot] }],
    },
  };
}

const mobileImports = [forbidWorkspaces('server', 'dev')];
const portableMobileImports = [...mobileImports, deviceLibraries, deviceApis, nativeAdapters];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks the same, and these rules parse every imported package to do it.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(
    ['core/**'],
    [forbidWorkspaces('server', 'mobile', 'dev'), userInterface, deviceLibraries, nodeModules],
  ),
  restrictImports(['server/**'], [forbidWorkspaces('mobile', 'dev')]),
  restrictImports(['mobile/**'], portableMobileImports),
  restrictImports(['mobile/src/services/**'], [...portableMobileImports, userInterface]),
  restrictImports(['mobile/index.ts'], [...mobileImports, deviceLibraries]),
  restrictImports(['mobile/src/native/**'], mobileImports),
]);

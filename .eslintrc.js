const NATIVE_ONLY_MODULES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
];

const NATIVE_IMPORTS = {
  group: NATIVE_ONLY_MODULES,
  message: 'Only src/services/native imports native-only modules.',
};
const FIREBASE_IMPORTS = {
  group: ['firebase/*', '!./firebase/*', '!../firebase/*'],
  message: 'Only src/services/firebase imports firebase.',
};
const SERVER_IMPORTS = {
  group: ['@postreel/functions/src/*'],
  message: 'The app shares only functions/domain with the server.',
};
const IMPURE_IMPORTS = {
  group: ['firebase*', 'node:*', 'react*'],
  message: 'functions/domain runs on phones and servers alike.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: '*.test.*',
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const IMPORT_ZONES = [
  { target: ['./src', './functions', './index.js'], from: ['./dev', './tests', './benchmarks'] },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions/src' },
  {
    target: './src/store',
    from: ['./src/screens', './src/components', './src/navigation', './src/services'],
  },
  { target: './src/components', from: ['./src/screens', './src/navigation'] },
  {
    target: ['./src/screens', './src/components', './src/navigation'],
    from: ['./src/services/native', './src/services/firebase'],
  },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2024: true },
  ignorePatterns: ['build/', 'android/', 'ios/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        pathGroups: [{ pattern: '@postreel/**', group: 'internal' }],
        pathGroupsExcludedImportTypes: [],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'no-shadow': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.cjs', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 2024, sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    {
      files: ['*'],
      excludedFiles: '*.test.*',
      rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
    },
    restrictImports(['src/**'], [NATIVE_IMPORTS, FIREBASE_IMPORTS, SERVER_IMPORTS]),
    restrictImports(['src/services/native/**'], [FIREBASE_IMPORTS, SERVER_IMPORTS]),
    restrictImports(['src/services/firebase/**'], [NATIVE_IMPORTS, SERVER_IMPORTS]),
    restrictImports(['functions/domain/**'], [IMPURE_IMPORTS]),
    {
      files: [
        'functions/src/**',
        'functions/index.js',
        'dev/**',
        'tests/**',
        'scripts/**',
        'benchmarks/**',
        './*.js',
        './*.mjs',
      ],
      env: { node: true },
    },
    {
      files: [
        'dev/preview/**',
        'dev/page/**',
        'tests/e2e/**',
        'tests/screens/**',
        'tests/support/**',
        'benchmarks/**',
      ],
      env: { browser: true },
    },
    {
      files: ['*.test.*', 'tests/**'],
      env: { jest: true },
      globals: { vi: 'readonly' },
      // Vitest's `expect` takes a message as its second parameter.
      rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
    },
  ],
};

const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_LIBRARIES = {
  group: [
    '@react-native-community/netinfo',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
    'react-native-webview',
    '**/device/native',
  ],
  message: 'Reach the device through useDeviceServices().',
};
const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'Code that ships must not import dev/ or e2e/.',
};
const SCREENS = {
  group: ['**/screens/**'],
  message: 'Only src/navigation imports screens.',
};
const HOOKS_AND_COMPONENTS = {
  group: ['**/hooks/**', '**/components', '**/components/**'],
  message: 'Imports point from screens to hooks to services.',
};
const REACT = {
  group: ['react', 'react-*', '@react-*/*', 'axios', '@tanstack/*'],
  message: 'src/documents holds pure functions: no React and no I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const SHARED = [DEVELOPMENT_CODE, NATIVE_LIBRARIES];
const LOWER_LAYER = [SCREENS, HOOKS_AND_COMPONENTS];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'dev/output/',
      'src/services/api/schema.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['App.tsx', 'src/**'], rules: { 'no-console': 'error' } },
  restrictImports(['index.js'], [DEVELOPMENT_CODE]),
  restrictImports(['App.tsx', 'src/**'], SHARED),
  restrictImports(['src/components/**', 'src/hooks/**'], [...SHARED, SCREENS]),
  restrictImports(
    ['src/services/**', 'src/utils/**'],
    [...SHARED, ...LOWER_LAYER],
  ),
  restrictImports(
    ['src/services/device/native/**'],
    [DEVELOPMENT_CODE, ...LOWER_LAYER],
  ),
  restrictImports(['src/documents/**'], [...SHARED, ...LOWER_LAYER, REACT]),
];

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['test'],
  ['scripts'],
  ['dev'],
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['stores'],
  ['services'],
  ['lib'],
  ['constants', 'utils'],
];

const DEVICE_PACKAGES = [
  '@/modules/*',
  '@/services/device',
  '@/services/device/*',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  'expo-brightness',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-media-library',
  'expo-navigation-bar',
  'expo-screen-orientation',
  'expo-splash-screen',
  'expo-system-ui',
  'expo-video',
  'react-native-audio-api',
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./${directory}`),
  message: 'Imports point down the layer list in docs/architecture.md.',
}));

const devicePattern = { group: DEVICE_PACKAGES, message: 'Only services/device/ imports a device library.' };
const reactPattern = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  message: 'This layer is pure TypeScript.',
};

module.exports = defineConfig([
  expoConfig,
  { ignores: ['.cache', 'android', 'ios', 'dist', '**/.expo'] },
  { rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] } },
  {
    // TypeScript checks these, and the import plugin would parse every dependency again.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,components,hooks,contexts,services}/**'],
    ignores: ['services/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devicePattern] }] },
  },
  {
    files: ['{stores,lib,utils}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devicePattern, reactPattern] }] },
  },
  {
    files: ['{app,components,hooks,contexts,stores,services,lib,utils,constants,modules}/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'document', 'window'],
    },
  },
]);

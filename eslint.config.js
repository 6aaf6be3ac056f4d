const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'theme',
  'documents',
  'renderer',
  'ocr',
  'pdf',
  'services',
  'core',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['device', ...LAYERS.slice(0, index)].map((name) => `./src/${name}`),
}));

const releaseZone = {
  target: ['./src', './webviews', './modules', './index.ts'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
};

const DEVICE_ONLY_PACKAGES = [
  'expo-file-system',
  'expo-print',
  'expo-sharing',
  'expo-speech-recognition',
  'react-native-pdf',
  'react-native-webview',
];

module.exports = defineConfig([
  globalIgnores(['**/build', 'ios', 'android', 'test-results', '**/.expo', '**/generated']),
  expoConfig,
  prettierConfig,
  {
    // TypeScript reports these faults, and the import plugin is slow to find them.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['src/app/lazyScreens.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'Buffer', 'fetch'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_ONLY_PACKAGES] },
  },
  {
    files: ['src/{core,pdf,ocr}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
]);

const { availableParallelism } = require('node:os');
const { transform: expoTransform } = require('jest-expo/jest-preset');

const roots = ['src', 'webviews', 'dev', 'scripts', 'test'].map((name) => `<rootDir>/${name}`);

/** Dependencies that ship only ES modules or untranspiled React Native code. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  'birpc',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'fontkit',
  'restructure',
  'dfa',
  'linebreak',
  'unicode-(trie|properties)',
];

function createExpoProject(platform, testMatch) {
  const [transformer, options] = expoTransform['\\.[jt]sx?$'];
  // Metro handles import() on the phone; Jest's CommonJS runtime needs it compiled.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babel = [transformer, { ...options, plugins, caller: { ...options.caller, platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/jest/setupScreens.js'],
    transform: {
      '\\.[jt]sx?$': babel,
      '\\.mjs$': babel,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

const deviceTests = '<rootDir>/src/device/**/*.test.ts?(x)';

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      // jest-expo's UTF-8-only TextDecoder breaks PDFium, so logic runs under plain Node.
      displayName: 'node',
      roots,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
      setupFiles: ['<rootDir>/test/jest/setupNode.js'],
      transform: { '\\.(tsx?|m?js)$': '<rootDir>/test/jest/esbuildTransformer.js' },
      transformIgnorePatterns: [],
      // A global lookup in Jest's sandbox is slow enough to dominate loops over pixels.
      sandboxInjectedGlobals: ['Math'],
    },
    createExpoProject('ios', ['**/*.test.tsx', deviceTests]),
    createExpoProject('android', [deviceTests]),
  ],
};

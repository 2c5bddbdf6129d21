const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

// Name prefixes of the packages that publish ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@wuba',
  'echarts',
  'zrender',
  'sonner-native',
  'lucide-react-native',
  'color',
];

// Screens have no platform branches, so their own tests run on one platform only.
const TEST_MATCH_BY_PLATFORM = {
  ios: ['**/*.test.tsx'],
  android: ['**/*.test.tsx', '!**/src/features/**'],
};

/** Runs `*.test.tsx` with the React Native modules of `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: TEST_MATCH_BY_PLATFORM[platform],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/hermesIntl.js',
      '<rootDir>/test/setup/nativeLibraries.js',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** Runs `*.test.ts` once, without React Native, so those files must not import it. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  testEnvironment: '<rootDir>/test/setup/environment.js',
  setupFiles: ['<rootDir>/test/setup/hermesIntl.js'],
};

module.exports = {
  testTimeout: 120_000,
  // Jest's default, one less than the core count, would run the suites serially on 2 cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker's heap grows with each test file that loads React Native.
  workerIdleMemoryLimit: '1GB',
  globalSetup: '<rootDir>/test/server/globalSetup.js',
  globalTeardown: '<rootDir>/test/server/globalTeardown.js',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};

// Suites that run on Node. The app's suites have their own configuration in apps/mobile.
export default {
  roots: ['packages', 'apps/server', 'dev/fakes', 'dev/server', 'tools'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 60_000,
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }] },
};

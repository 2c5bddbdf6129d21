import { availableParallelism } from 'node:os';

// Each worker's servers hold PostgreSQL connections, of which there are 100 by default.
const MAX_WORKER_COUNT = 4;

// Suites that run on Node. The app's suites have their own configuration in apps/mobile.
export default {
  roots: ['packages', 'apps/server', 'dev/fakes', 'dev/server', 'tools'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 120_000,
  // Jest's default, one less than the core count, would run the suites serially on 2 cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker's heap grows with each test file that loads the server, and a large one exits slowly.
  workerIdleMemoryLimit: '400MB',
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['@babel/preset-typescript'] }] },
};

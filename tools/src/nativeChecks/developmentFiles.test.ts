import { findDevelopmentFiles } from './developmentFiles';

test.each([
  'dev/preview/src/fakeCamera.tsx',
  'tools/src/expoCli.ts',
  'apps/mobile/test/fakes/fakeDevice.ts',
  'packages/core/test/index.ts',
  'apps/mobile/src/device/apiUrl.test.ts',
])('reports %s', (path) => {
  expect(findDevelopmentFiles([path])).toEqual([path]);
});

test.each([
  'apps/mobile/src/device/apiUrl.ts',
  'packages/core/src/categories/lexicon/tools.ts',
  'node_modules/library/test/index.js',
])('does not report %s', (path) => {
  expect(findDevelopmentFiles([path])).toEqual([]);
});

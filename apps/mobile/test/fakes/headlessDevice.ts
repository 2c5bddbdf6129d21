import { createFakeDocuments } from './fakeDocuments';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeImages } from './fakeImages';
import { createFakeLinks } from './fakeLinks';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystem } from './fakeSystem';

/** `createFakeDevice` without the chart backend, for `*.test.ts`: it imports no React Native. */
export function createHeadlessDevice({ apiUrl = 'http://server.invalid', ...systemOptions } = {}) {
  const fileSystem = createFakeFileSystem();
  const fakes = [
    createFakeSystem(systemOptions),
    createFakeNetwork(),
    createFakeStorage(fileSystem),
    createFakeImages(fileSystem),
    createFakeDocuments(fileSystem),
    createFakeLinks(),
    createFakeNotifications(),
  ];
  const services = Object.assign({ apiUrl }, ...fakes.map((fake) => fake.services));
  return Object.assign({ services }, ...fakes.map((fake) => fake.controls));
}

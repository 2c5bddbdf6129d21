import { createFakeDatabaseFiles } from './fakeDatabaseFiles';

const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

function createFakeSecureStore() {
  const valueByKey = new Map();
  return {
    getItem: async (key) => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      if (!SECURE_STORE_KEY_PATTERN.test(key)) {
        throw new Error(`Invalid secure store key: key=${key}`);
      }
      valueByKey.set(key, value);
    },
    async deleteItem(key) {
      valueByKey.delete(key);
    },
  };
}

export function createFakeStorage(fileSystem) {
  const databaseFiles = createFakeDatabaseFiles();
  return {
    services: {
      databaseFiles,
      secureStore: createFakeSecureStore(),
      openFileStore: fileSystem.openFileStore,
      deleteTemporaryFiles: fileSystem.deleteTemporaryFiles,
    },
    controls: {
      listDatabaseFileNames: databaseFiles.listFileNames,
      listStoredFileNames: fileSystem.listFileNames,
      listTemporaryUris: fileSystem.listTemporaryUris,
      /** While true, each write to a file store rejects. */
      setIsDiskFull: fileSystem.setIsDiskFull,
    },
  };
}

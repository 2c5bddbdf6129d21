import type { FileStore, SecureStore } from '@inventory/mobile/src/device/deviceServices';

export const fakeSecureStore: SecureStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  deleteItem(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};

/** Stores each file as a response in the Cache API, which persists across reloads. */
export function openBrowserFileStore(userId: string): FileStore {
  const cacheName = `files-${userId}`;

  function findFile(fileName: string): Promise<Response | undefined> {
    return caches.match(`/${fileName}`, { cacheName });
  }

  async function writeFile(fileName: string, content: BodyInit): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.put(`/${fileName}`, new Response(content));
  }

  return {
    async copyFromUri(sourceUri, fileName) {
      await writeFile(fileName, await readBlob(sourceUri));
    },
    writeBytes: writeFile,
    async readBytes(fileName) {
      const file = await findFile(fileName);
      if (!file) {
        throw new Error(`File not found: fileName=${fileName}`);
      }
      return new Uint8Array(await file.arrayBuffer());
    },
    hasFile: async (fileName) => (await findFile(fileName)) !== undefined,
    async getDisplayUri(fileName) {
      const file = await findFile(fileName);
      return file ? URL.createObjectURL(await file.blob()) : null;
    },
    async deleteFile(fileName) {
      const cache = await caches.open(cacheName);
      await cache.delete(`/${fileName}`);
    },
    async deleteAllFiles() {
      await caches.delete(cacheName);
    },
  };
}

/** The preview's temporary files are object URLs. */
export async function readBlob(objectUrl: string): Promise<Blob> {
  const response = await fetch(objectUrl);
  return response.blob();
}

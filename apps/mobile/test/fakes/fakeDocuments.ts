export function createFakeDocuments(fileSystem) {
  const queuedDocuments = [];
  const sharedFiles = [];
  return {
    services: {
      documentPicker: { pickDocument: async () => queuedDocuments.shift() ?? null },
      sharing: {
        async createFile({ name, mimeType }) {
          const chunks = [];
          fileSystem.createTemporaryFile([]);
          return {
            appendBytes: (bytes) => chunks.push(bytes),
            share: async () =>
              sharedFiles.push({ name, mimeType, bytes: new Uint8Array(Buffer.concat(chunks)) }),
          };
        },
      },
    },
    controls: {
      /** `content` is a string or bytes. With an empty queue, the user cancels the picker. */
      queueDocument({ name, content, mimeType = null, sizeBytes = Buffer.byteLength(content) }) {
        const uri = fileSystem.createTemporaryFile(Buffer.from(content));
        const readBytes = async () => fileSystem.readFile(uri);
        queuedDocuments.push({ name, mimeType, sizeBytes, uri, readBytes });
      },
      getSharedFiles: () => sharedFiles,
    },
  };
}

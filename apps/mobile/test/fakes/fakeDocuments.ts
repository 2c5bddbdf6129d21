export function createFakeDocuments(fileSystem) {
  const queuedDocuments = [];
  const sharedFiles = [];
  return {
    services: {
      documentPicker: { pickDocument: async () => queuedDocuments.shift() ?? null },
      sharing: {
        async shareFile(file) {
          sharedFiles.push(file);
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

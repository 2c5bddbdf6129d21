import type { Bytes, Sharing } from '@inventory/mobile/src/device/deviceServices';

function downloadBlob(name: string, blob: Blob): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Downloads the file, which exists only in memory. */
export const browserSharing: Sharing = {
  createFile({ name, mimeType }) {
    const chunks: Bytes[] = [];
    return Promise.resolve({
      appendBytes: (bytes) => void chunks.push(bytes),
      share: () => downloadBlob(name, new Blob(chunks, { type: mimeType })),
    });
  },
};

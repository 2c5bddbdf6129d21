import type { Sharing } from '@inventory/mobile/src/device/deviceServices';

/** Downloads the file. */
export const browserSharing: Sharing = {
  shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};

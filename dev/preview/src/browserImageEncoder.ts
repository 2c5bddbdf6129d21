import type { ImageEncoder } from '@inventory/mobile/src/device/deviceServices';
import { JPEG_QUALITY, limitImageSize } from '@inventory/mobile/src/device/imageSize';
import { readBlob } from './browserStorage';

/** `createImageBitmap` applies the EXIF orientation. Chromium cannot decode HEIC. */
export const browserImageEncoder: ImageEncoder = {
  async encodeUprightJpeg(sourceUri, maxEdgePixels) {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const { width, height } = limitImageSize(bitmap, maxEdgePixels);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },
};

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageEncoder } from '../deviceServices';
import { JPEG_QUALITY, limitImageSize } from '../imageSize';

export const imageEncoder: ImageEncoder = {
  async encodeUprightJpeg(sourceUri, maxEdgePixels) {
    // Loading applies the EXIF orientation, so the upright size is known only after a render.
    const context = ImageManipulator.manipulate(sourceUri);
    const uprightImage = await context.renderAsync();
    const size = limitImageSize(uprightImage, maxEdgePixels);
    const resizedImage = await context.resize(size).renderAsync();
    const { uri } = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });

    // Each object holds a native bitmap of tens of megabytes until it is released or collected.
    resizedImage.release();
    uprightImage.release();
    context.release();
    return { uri, ...size };
  },
};

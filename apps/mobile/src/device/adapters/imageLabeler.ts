import type { ImageLabel } from '@inventory/core';
import { requireNativeModule } from 'expo';
import type { ImageLabeler } from '../deviceServices';

/** Implemented in modules/image-labeler. */
type ImageLabelerModule = {
  labelImage: (fileUri: string, minConfidence: number) => Promise<ImageLabel[]>;
};

const MIN_CONFIDENCE = 0.2;
const MAX_LABEL_COUNT = 20;

export const imageLabeler: ImageLabeler = {
  async labelImage(image) {
    const nativeModule = requireNativeModule<ImageLabelerModule>('ImageLabeler');
    const labels = await nativeModule.labelImage(image.uri, MIN_CONFIDENCE);
    return labels
      .sort((first, second) => second.confidence - first.confidence)
      .slice(0, MAX_LABEL_COUNT);
  },
};

import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImageLibrary } from '../deviceServices';

/** The system picker runs in its own process, so it needs no permission. */
export const imageLibrary: ImageLibrary = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android devices without the photo picker use a chooser that ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },
};

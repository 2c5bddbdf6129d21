import type { Attachment, FileVariant } from '@inventory/core';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFileUri, type NewFile } from '../../uploads';

type AttachmentImageProps = Pick<ImageProps, 'onLoad' | 'allowDownscaling'> & {
  file: Attachment | NewFile;
  variant: FileVariant;
};

/** Covers its parent once the file has loaded, so the parent's other content is the placeholder. */
export function AttachmentImage({
  file,
  variant,
  ...imageProps
}: AttachmentImageProps): ReactElement | null {
  const { uri } = useFileUri(file, variant);
  if (uri === undefined) {
    return null;
  }
  return (
    <Image
      {...imageProps}
      source={{ uri }}
      recyclingKey={uri}
      // A disk cache would be a second copy that persists after signing out.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

import type { ImageLabel, OcrPage } from '@inventory/core';
import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Permission } from './permission';

export type CameraHandle = {
  /** Resolves to the URI of a temporary file. `isFlashOn` has no effect without a flash. */
  capturePhoto: (options: { isFlashOn: boolean }) => Promise<string>;
};

/** `unavailable` means that the device has no back camera, or that it failed to start. */
export type CameraState = { status: 'ready'; hasFlash: boolean } | { status: 'unavailable' };

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  /** False releases the camera while the screen is covered. */
  isActive: boolean;
  /** Pass a stable function. `capturePhoto` may be called once the status is `ready`. */
  onStateChange: (state: CameraState) => void;
  style: StyleProp<ViewStyle>;
};

export type Camera = {
  permission: Permission;
  /** The viewfinder, without controls. Render it only when the permission is granted. */
  View: ComponentType<CameraViewProps>;
};

export type ImageLibrary = {
  /** Resolves to the URIs of at most `maxCount` images, and to none when the user cancels. */
  pickImages: (maxCount: number) => Promise<string[]>;
};

/** An upright JPEG in a temporary file. `width` and `height` are in pixels. */
export type LocalImage = { uri: string; width: number; height: number };

export type ImageEncoder = {
  /**
   * Decodes any format that the system reads, HEIC included, applies the EXIF orientation and
   * scales the longer edge down to `maxEdgePixels`. Rejects when `sourceUri` is not an image.
   */
  encodeUprightJpeg: (sourceUri: string, maxEdgePixels: number) => Promise<LocalImage>;
};

export type TextRecognizer = { recognizeText: (image: LocalImage) => Promise<OcrPage> };

export type ImageLabeler = {
  /** Resolves to lowercase labels, such as "mobile phone", in descending order of confidence. */
  labelImage: (image: LocalImage) => Promise<ImageLabel[]>;
};

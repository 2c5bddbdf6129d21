import type { Camera, CameraViewProps } from '@inventory/mobile/src/device/deviceServices';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { browserImageLibrary } from './browserPickers';
import { getDeviceState } from './deviceState';
import { createFakePermission } from './fakePermission';

const styles = StyleSheet.create({ viewfinder: { backgroundColor: '#2B2521' } });

async function capturePhoto(): Promise<string> {
  const [photoUri] = await browserImageLibrary.pickImages(1);
  if (!photoUri) {
    throw new Error('The fake camera captured no photo: the file chooser was cancelled');
  }
  return photoUri;
}

function FakeCameraView({ ref, onStateChange, style }: CameraViewProps): ReactElement {
  const { hasCamera, viewfinderImageUrl } = getDeviceState();

  useImperativeHandle(ref, () => ({ capturePhoto }));
  useEffect(() => {
    onStateChange(hasCamera ? { status: 'ready', hasFlash: true } : { status: 'unavailable' });
  }, [hasCamera, onStateChange]);

  return (
    <View style={[styles.viewfinder, style]}>
      {viewfinderImageUrl && (
        <Image source={{ uri: viewfinderImageUrl }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** The shutter opens a file chooser. */
export const fakeCamera: Camera = {
  permission: createFakePermission('cameraPermission'),
  View: FakeCameraView,
};

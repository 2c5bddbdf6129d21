import { useEffect, useImperativeHandle } from 'react';
import type { CameraViewProps } from '../../src/device/deviceServices';
import { createFakePermission } from './fakePermission';

export function createFakeCamera(queuedPhotoUris: string[]) {
  const { permission, setStatus } = createFakePermission('granted');
  let cameraState = { status: 'ready', hasFlash: true };
  let lastCaptureOptions = null;

  async function capturePhoto(options) {
    if (queuedPhotoUris.length === 0) {
      throw new Error('capturePhoto was called with no photo queued by queuePhoto');
    }
    lastCaptureOptions = options;
    return queuedPhotoUris.shift();
  }

  function FakeCameraView({ ref, onStateChange }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => {
      onStateChange(cameraState);
    }, [onStateChange]);
    return null;
  }

  return {
    services: { camera: { permission, View: FakeCameraView } },
    controls: {
      setCameraPermission: setStatus,
      /** Applies to camera views that mount afterwards. */
      setCameraState(state) {
        cameraState = state;
      },
      getLastCaptureOptions: () => lastCaptureOptions,
    },
  };
}

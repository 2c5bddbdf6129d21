import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useMemo, useState, type ReactElement } from 'react';
import {
  Camera as VisionCameraView,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';
import type { Camera, CameraState, CameraViewProps, PermissionStatus } from '../deviceServices';
import { openTemporaryDirectory } from './temporaryFiles';

const PERMISSION_STATUS_BY_NATIVE_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

const UNAVAILABLE_STATE: CameraState = { status: 'unavailable' };

function getPermissionStatus(): Promise<PermissionStatus> {
  return Promise.resolve(PERMISSION_STATUS_BY_NATIVE_STATUS[VisionCamera.cameraPermissionStatus]);
}

async function requestPermission(): Promise<PermissionStatus> {
  await VisionCamera.requestCameraPermission();
  return getPermissionStatus();
}

async function findBackDevice(): Promise<CameraDevice | undefined> {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back');
}

function CameraView({ ref, isActive, onStateChange, style }: CameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  // The library's useCameraDevice returns undefined both while loading and without a camera.
  useEffect(() => {
    findBackDevice().then(
      (backDevice) => (backDevice ? setDevice(backDevice) : onStateChange(UNAVAILABLE_STATE)),
      () => onStateChange(UNAVAILABLE_STATE),
    );
  }, [onStateChange]);

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      const file = new File(`file://${filePath}`);
      // The library writes to the system's temporary directory, which signing out does not clear.
      await file.move(openTemporaryDirectory('Camera'));
      return file.uri;
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <VisionCameraView
      style={style}
      device={device}
      outputs={outputs}
      isActive={isActive}
      // The default source, the accelerometer, is ambiguous when the phone is flat over a receipt.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onStateChange({ status: 'ready', hasFlash: device.hasFlash })}
      onError={() => onStateChange(UNAVAILABLE_STATE)}
    />
  );
}

export const camera: Camera = {
  permission: { getStatus: getPermissionStatus, request: requestPermission },
  View: CameraView,
};

import type { ImageLabel, SignInResponse } from '@inventory/core';
import type { PermissionStatus } from '@inventory/mobile/src/device/types/permission';

/** The simulated phone. The fakes read it on each call, so a change applies without a reload. */
export type DeviceState = {
  /** Replaces EXPO_PUBLIC_API_URL, so that one export can run against any server. */
  apiUrl: string | null;
  /** Stored before the app starts, unless the browser is already signed in. */
  initialSession: SignInResponse | null;
  currency: string;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  hasCamera: boolean;
  viewfinderImageUrl: string | null;
  /** The result of the image labeler for every photo. */
  imageLabels: ImageLabel[];
  /** A query that matches this case-insensitive regular expression never settles. */
  stalledQueryPattern: string | null;
  /** A query or write that matches this case-insensitive regular expression rejects. */
  failingQueryPattern: string | null;
};

declare global {
  /** Set by screenshot scenarios, or by a developer in the browser's console. */
  var previewDeviceState: Partial<DeviceState> | undefined;
}

const DEFAULT_DEVICE_STATE: DeviceState = {
  apiUrl: null,
  initialSession: null,
  currency: 'USD',
  cameraPermission: 'granted',
  notificationPermission: 'undetermined',
  hasCamera: true,
  viewfinderImageUrl: null,
  imageLabels: [],
  stalledQueryPattern: null,
  failingQueryPattern: null,
};

export function getDeviceState(): DeviceState {
  return { ...DEFAULT_DEVICE_STATE, ...globalThis.previewDeviceState };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  globalThis.previewDeviceState = { ...globalThis.previewDeviceState, ...changes };
}

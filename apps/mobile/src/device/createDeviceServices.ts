import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { camera } from './adapters/camera';
import { chartBackend } from './adapters/chartBackend';
import { clipboard } from './adapters/clipboard';
import { documentPicker } from './adapters/documentPicker';
import { openFileStore } from './adapters/fileStore';
import { haptics } from './adapters/haptics';
import { imageEncoder } from './adapters/imageEncoder';
import { imageLabeler } from './adapters/imageLabeler';
import { imageLibrary } from './adapters/imageLibrary';
import { createLinks } from './adapters/links';
import { foregroundMonitor, networkMonitor } from './adapters/monitors';
import { createNotifications } from './adapters/notifications';
import { createRegionalSettingsCache } from './adapters/regionalSettings';
import { secureStore } from './adapters/secureStore';
import { sharing } from './adapters/sharing';
import { systemAppearance } from './adapters/systemAppearance';
import { deleteTemporaryFiles } from './adapters/temporaryFiles';
import { textRecognizer } from './adapters/textRecognizer';
import { parseApiUrl } from './apiUrl';
import type { DeviceServices } from './deviceServices';

/** Call it once, before the first render, which would otherwise hide the splash screen. */
export function createDeviceServices(): DeviceServices {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  void SplashScreen.preventAutoHideAsync();

  return {
    apiUrl,
    fetch,
    getCurrentTime: () => new Date(),
    getRegionalSettings: createRegionalSettingsCache(),
    createUuid: randomUUID,

    databaseFiles: { openDatabase: openDatabaseAsync, deleteDatabase: deleteDatabaseAsync },
    secureStore,
    openFileStore,
    deleteTemporaryFiles,

    network: networkMonitor,
    foreground: foregroundMonitor,
    splashScreen: { hide: SplashScreen.hide },
    systemAppearance,
    clipboard,
    haptics,
    links: createLinks(),
    notifications: createNotifications(),
    chart: chartBackend,

    camera,
    imageLibrary,
    imageEncoder,
    textRecognizer,
    imageLabeler,
    documentPicker,
    sharing,
  };
}

import { parseApiUrl } from '@inventory/mobile/src/device/apiUrl';
import type { DeviceServices } from '@inventory/mobile/src/device/deviceServices';
import { SVGRenderer } from 'echarts/renderers';
import { browserDatabaseFiles } from './browserDatabaseFiles';
import { browserImageEncoder } from './browserImageEncoder';
import { browserLinks } from './browserLinks';
import { browserForegroundMonitor, browserNetworkMonitor } from './browserMonitors';
import { browserDocumentPicker, browserImageLibrary } from './browserPickers';
import { browserSharing } from './browserSharing';
import { fakeSecureStore, openBrowserFileStore } from './browserStorage';
import { getDeviceState } from './deviceState';
import { createDevServerTextRecognizer } from './devServerTextRecognizer';
import { fakeCamera } from './fakeCamera';
import { fakeNotifications } from './fakeNotifications';

export function createPreviewServices(): DeviceServices {
  const apiUrl = parseApiUrl(getDeviceState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL);
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    apiUrl,
    fetch: window.fetch.bind(window),
    getCurrentTime: () => new Date(),
    getRegionalSettings: () => ({ locale, timeZone, currency: getDeviceState().currency }),
    createUuid: () => crypto.randomUUID(),

    databaseFiles: browserDatabaseFiles,
    secureStore: fakeSecureStore,
    openFileStore: openBrowserFileStore,
    deleteTemporaryFiles: () => Promise.resolve(),

    network: browserNetworkMonitor,
    foreground: browserForegroundMonitor,
    splashScreen: { hide: () => undefined },
    systemAppearance: { setAppearance: () => undefined },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    haptics: { playFeedback: () => undefined },
    links: browserLinks,
    notifications: fakeNotifications,
    chart: {
      Surface: ({ ref }) => <div ref={ref} style={{ pointerEvents: 'none' }} />,
      renderer: SVGRenderer,
    },

    camera: fakeCamera,
    imageLibrary: browserImageLibrary,
    imageEncoder: browserImageEncoder,
    textRecognizer: createDevServerTextRecognizer(apiUrl),
    imageLabeler: { labelImage: () => Promise.resolve(getDeviceState().imageLabels) },
    documentPicker: browserDocumentPicker,
    sharing: browserSharing,
  };
}

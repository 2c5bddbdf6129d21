import type { ChartBackend } from './types/chart';
import type { DocumentPicker, Sharing } from './types/documents';
import type {
  Camera,
  ImageEncoder,
  ImageLabeler,
  ImageLibrary,
  TextRecognizer,
} from './types/images';
import type { Notifications } from './types/notifications';
import type { DatabaseFiles, FileStore, SecureStore } from './types/storage';
import type {
  Clipboard,
  ForegroundMonitor,
  Haptics,
  Links,
  NetworkMonitor,
  RegionalSettings,
  SplashScreen,
  SystemAppearance,
} from './types/system';

export type * from './types/chart';
export type * from './types/documents';
export type * from './types/images';
export type * from './types/notifications';
export type * from './types/permission';
export type * from './types/storage';
export type * from './types/system';
export type * from './types/unsubscribe';

/** Everything that the app needs from its host. The entry point builds it and passes it to `App`. */
export type DeviceServices = {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  getCurrentTime: () => Date;
  getRegionalSettings: () => RegionalSettings;
  createUuid: () => string;

  databaseFiles: DatabaseFiles;
  secureStore: SecureStore;
  openFileStore: (userId: string) => FileStore;
  /** Deletes the files that the camera, the pickers, the encoder and sharing have left. */
  deleteTemporaryFiles: () => Promise<void>;

  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  splashScreen: SplashScreen;
  systemAppearance: SystemAppearance;
  clipboard: Clipboard;
  haptics: Haptics;
  links: Links;
  notifications: Notifications;
  chart: ChartBackend;

  camera: Camera;
  imageLibrary: ImageLibrary;
  imageEncoder: ImageEncoder;
  textRecognizer: TextRecognizer;
  imageLabeler: ImageLabeler;
  documentPicker: DocumentPicker;
  sharing: Sharing;
};

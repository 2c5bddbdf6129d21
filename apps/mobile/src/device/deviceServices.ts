export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlDatabase = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
};

export type DatabaseFiles = {
  openDatabase: (fileName: string) => Promise<SqlDatabase>;
  /** The database must be closed first. */
  deleteDatabase: (fileName: string) => Promise<void>;
};

export type SecureStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

export type NetworkMonitor = {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

/** `locale` is a BCP 47 tag, `currency` an ISO 4217 code and `timeZone` an IANA name. */
export type RegionalSettings = { locale: string; currency: string; timeZone: string };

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
  network: NetworkMonitor;
};

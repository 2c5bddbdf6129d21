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
  /** A key may contain only letters, digits, `.`, `-` and `_`. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
};

/** Binary content that `fetch` accepts as a request body. */
export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * One user's directory, which is flat: a `fileName` contains no slash. Persist names and never
 * URIs, because the directory's absolute path changes when iOS updates the app.
 */
export type FileStore = {
  /** Copies a `LocalImage` into the store. Replaces an existing file. */
  copyFromUri: (sourceUri: string, fileName: string) => Promise<void>;
  /** Replaces an existing file. A failed write leaves no partial file under `fileName`. */
  writeBytes: (fileName: string, bytes: Bytes) => Promise<void>;
  /** Rejects when the file does not exist. */
  readBytes: (fileName: string) => Promise<Bytes>;
  hasFile: (fileName: string) => Promise<boolean>;
  /** Returns a URI for an image component, or null when the file does not exist. */
  getDisplayUri: (fileName: string) => Promise<string | null>;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
};

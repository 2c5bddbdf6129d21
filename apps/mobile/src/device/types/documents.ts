import type { Bytes } from './storage';

export type PickedDocument = {
  name: string;
  /** Check it before `readBytes`, which loads the whole file. */
  sizeBytes: number;
  /** Declared by the file's provider, not detected from its content. */
  mimeType: string | null;
  /** A temporary copy, which `ImageEncoder` and `FileStore` accept as a source. */
  uri: string;
  readBytes: () => Promise<Bytes>;
};

export type DocumentPicker = {
  /** Resolves to null when the user cancels. A MIME type may be a wildcard, such as `image/*`. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
};

/** A temporary file that is written in chunks, so that its size is not limited by memory. */
export type SharedFile = {
  /** Throws when the disk is full. */
  appendBytes: (bytes: Bytes) => void;
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
  share: () => Promise<void>;
};

export type Sharing = {
  /** Replaces the previous file with an empty one. `name` has an extension and no slash. */
  createFile: (description: { name: string; mimeType: string }) => Promise<SharedFile>;
};

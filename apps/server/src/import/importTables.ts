import type { FileImport, Timestamp } from '@inventory/core';

export type StoredDraft = {
  id: string;
  fileName: string;
  encryptedContent: Buffer;
  createdAt: Timestamp;
};

export type ImportTables = {
  importDrafts: StoredDraft & { userId: string };
  fileImports: FileImport & { userId: string };
};

export type FileTables = {
  /** One row for each file in the media store. `sizeBytes` includes the thumbnail. */
  files: { userId: string; id: string; sizeBytes: number };
};

export type { NewFile, StoredFile } from './localFiles';
export * from './uploadHooks';

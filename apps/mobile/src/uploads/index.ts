export { isNewFile, type NewFile, type StoredFile } from './localFiles';
export * from './uploadHooks';

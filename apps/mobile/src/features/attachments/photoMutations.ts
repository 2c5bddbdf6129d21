import type { Attachment, MutationInput } from '@inventory/core';
import { isNewFile, type NewFile, type StoredFile } from '../../uploads/localFiles';

type PhotoChanges = {
  initialPhotos: readonly (Attachment | NewFile)[];
  photos: readonly (Attachment | NewFile)[];
  /** The stored copies of the new files among `photos`. */
  storedFiles: readonly StoredFile[];
};

function listFileIds(photos: PhotoChanges['photos']): string[] {
  return photos.flatMap((photo) => (isNewFile(photo) ? [] : photo.fileId));
}

/** Deletions come first, so that replacing a photo never exceeds the limit per asset. */
export function createPhotoMutations(
  assetId: string,
  { initialPhotos, photos, storedFiles }: PhotoChanges,
): MutationInput[] {
  const parent = { kind: 'photo', parentId: assetId } as const;
  const retainedFileIds = listFileIds(photos);
  const deletions = listFileIds(initialPhotos)
    .filter((fileId) => !retainedFileIds.includes(fileId))
    .map((fileId): MutationInput => ({
      type: 'deleteAttachment',
      attachment: { ...parent, fileId },
    }));
  const additions = storedFiles.map((file): MutationInput => ({
    type: 'addAttachment',
    attachment: { ...parent, ...file },
  }));
  return [...deletions, ...additions];
}

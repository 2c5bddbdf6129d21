import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import { groupBy, type AttachmentContentType } from '@inventory/core';
import { ZipFile } from 'yazl';
import type { MediaStore } from '../attachments/mediaStore';
import type { ExportFile } from './exportRenderer';
import type { ExportTask } from './exportTask';

const MAX_LABEL_LENGTH = 50;
const EXTENSION_BY_CONTENT_TYPE: Record<AttachmentContentType, string> = {
  'image/jpeg': 'jpg',
  'application/pdf': 'pdf',
};

type ArchiveEntry = { archivePath: string; filePath: string };

/** Returns a name that is valid on every file system. `id` is the item or purchase ID in the CSV. */
function createDirectoryName(label: string | null, id: string): string {
  const words = label?.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const shortLabel = Array.from(words.join(' ')).slice(0, MAX_LABEL_LENGTH).join('');
  return `${shortLabel} ${id}`.trim();
}

function listAttachmentEntries(
  mediaStore: MediaStore,
  { rows, userId }: ExportTask,
): ArchiveEntry[] {
  const attachmentsByParentId = groupBy(rows.attachments, ({ parentId }) => parentId);

  function listEntries(root: string, parentId: string, label: string | null): ArchiveEntry[] {
    return (attachmentsByParentId.get(parentId) ?? []).map(({ fileId, contentType }, index) => {
      const fileName = `${index + 1}.${EXTENSION_BY_CONTENT_TYPE[contentType]}`;
      return {
        archivePath: `${root}/${createDirectoryName(label, parentId)}/${fileName}`,
        filePath: mediaStore.getFilePath({ userId, fileId }, 'original'),
      };
    });
  }

  return [
    ...rows.assets.flatMap(({ id, name }) => listEntries('photos', id, name)),
    ...rows.purchases.flatMap(({ id, merchant }) => listEntries('receipts', id, merchant)),
  ];
}

/**
 * Streams a ZIP of `csvFile` and every attachment, with one attachment open at a time. Entries are
 * stored without compression, so that the size is known before the first byte is sent.
 */
export async function createDataArchive(
  mediaStore: MediaStore,
  task: ExportTask,
  csvFile: ExportFile,
  signal: AbortSignal,
): Promise<ExportFile> {
  const archive = new ZipFile();
  const stream = archive.outputStream.pipe(new PassThrough());
  // The caller receives an error from before it subscribes through `stream.errored`.
  stream.on('error', () => undefined);
  archive.on('error', (error: Error) => stream.destroy(error));

  /** yazl neither closes a source when its output is destroyed nor forwards a source's error. */
  function linkSource(source: Readable): Readable {
    return addAbortSignal(signal, source).on('error', (error) => stream.destroy(error));
  }

  const csvOptions = { compress: false, size: csvFile.sizeBytes };
  archive.addReadStream(linkSource(csvFile.stream), 'inventory.csv', csvOptions);
  const missingPaths: string[] = [];
  for (const { archivePath, filePath } of listAttachmentEntries(mediaStore, task)) {
    const status = await stat(filePath).catch(() => null);
    if (status) {
      const options = { compress: false, size: status.size, mtime: status.mtime };
      archive.addReadStreamLazy(archivePath, options, (callback) =>
        callback(null, linkSource(createReadStream(filePath))),
      );
    } else {
      missingPaths.push(archivePath);
    }
  }
  if (missingPaths.length > 0) {
    archive.addBuffer(Buffer.from(missingPaths.join('\n')), 'missing-files.txt', {
      compress: false,
    });
  }
  const sizeBytes = await new Promise<number>((resolve) =>
    archive.end(undefined, (totalSize?: number) => resolve(Number(totalSize))),
  );
  return { stream, sizeBytes };
}

import { buffer } from 'node:stream/consumers';
import { MAX_EXPANDED_MEGABYTES } from '@inventory/core';
import { fromBufferPromise } from 'yauzl';
import { FileRefusalError } from './fileRefusalError';

const MAX_EXPANDED_BYTES = MAX_EXPANDED_MEGABYTES * 1024 * 1024;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export type ArchiveEntry = { path: string; sizeBytes: number; readBytes: () => Promise<Buffer> };

export type ArchiveFile = { path: string; bytes: Buffer };

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

/** Reads only the archive's directory. */
export async function listArchiveEntries(bytes: Buffer): Promise<ArchiveEntry[]> {
  const zipFile = await fromBufferPromise(bytes);
  const entries: ArchiveEntry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    entries.push({
      path: entry.fileName,
      sizeBytes: entry.uncompressedSize,
      readBytes: async () => buffer(await zipFile.openReadStreamPromise(entry)),
    });
  }
  return entries;
}

export function validateExpandedSize(expandedBytes: number): void {
  if (expandedBytes > MAX_EXPANDED_BYTES) {
    throw new FileRefusalError(
      'archive_too_large',
      `Expected at most ${MAX_EXPANDED_MEGABYTES} MB after decompression: expandedBytes=${expandedBytes}`,
    );
  }
}

/** The declared sizes bound the memory, because yauzl rejects an entry that exceeds its own. */
export async function extractEntries(entries: readonly ArchiveEntry[]): Promise<ArchiveFile[]> {
  validateExpandedSize(entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
  const files: ArchiveFile[] = [];
  for (const { path, readBytes } of entries) {
    files.push({ path, bytes: await readBytes() });
  }
  return files;
}

import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type SpoolFile = {
  writeChunks: (chunks: AsyncIterable<Buffer>) => Promise<void>;
  readContent: () => Promise<Buffer>;
  close: () => Promise<void>;
};

/** Opens a temporary file and unlinks it at once, so that not even a killed process leaves it behind. */
export async function openSpoolFile(): Promise<SpoolFile> {
  const path = join(tmpdir(), `inventory-spool-${randomUUID()}`);
  const handle = await open(path, 'wx+');
  await unlink(path);
  return {
    writeChunks: (chunks) => writeFile(handle, chunks),
    async readContent() {
      const { size } = await handle.stat();
      const { buffer } = await handle.read({ buffer: Buffer.alloc(size), position: 0 });
      return buffer;
    },
    close: () => handle.close(),
  };
}

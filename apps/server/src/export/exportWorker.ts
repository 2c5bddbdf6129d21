import { writeFile } from 'node:fs/promises';
import { createMediaStore } from '../attachments/mediaStore';
import { createClaim } from './claim';
import { listAllEntries, listScopedEntries } from './exportEntries';
import type { ExportTask } from './exportTask';
import { createInventoryCsv } from './inventoryCsv';

export type RenderRequest = { task: ExportTask; outputPath: string };

/** The PDF and XLSX libraries are imported on demand: loading them takes longer than a CSV does. */
export default async function renderFile({ task, outputPath }: RenderRequest): Promise<void> {
  const { request, userId, today } = task;
  switch (request.format) {
    case 'pdf': {
      const { writeClaimReport } = await import('./report/claimReport');
      const mediaStore = createMediaStore(task.mediaDirectory);
      return writeClaimReport(createClaim(task), { mediaStore, userId }, outputPath);
    }
    case 'xlsx': {
      const { writeClaimWorksheet } = await import('./claimWorksheet');
      return writeClaimWorksheet(createClaim(task), outputPath);
    }
    case 'csv':
      return writeFile(
        outputPath,
        createInventoryCsv(listScopedEntries(task), request.lossDate ?? today),
      );
    case 'zip':
      // Only the archive's CSV is rendered. Its attachments are streamed from the media store.
      return writeFile(outputPath, createInventoryCsv(listAllEntries(task.rows), today));
  }
}

import { writeFile } from 'node:fs/promises';
import { listAllEntries, listScopedEntries } from './exportEntries';
import type { RenderRequest } from './exportTask';
import { createInventoryCsv } from './inventoryCsv';

/** For a ZIP, renders only its CSV. The attachments are streamed from the media store. */
export default function renderCsv({ task, outputPath }: RenderRequest): Promise<void> {
  const { request, rows, today } = task;
  const csv =
    request.format === 'zip'
      ? createInventoryCsv(listAllEntries(rows), today)
      : createInventoryCsv(listScopedEntries(task), request.lossDate ?? today);
  return writeFile(outputPath, csv);
}

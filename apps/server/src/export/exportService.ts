import { addDays, validateNotInFuture, type ExportRequest } from '@inventory/core';
import { getUserDate } from '../accounts/userDate';
import { getUser } from '../accounts/userRepository';
import type { Dependencies } from '../dependencies';
import { createDataArchive } from './dataArchive';
import type { ExportFile } from './exportRenderer';
import { readExportRows } from './exportRepository';
import type { ExportTask } from './exportTask';

export type ExportDependencies = Pick<
  Dependencies,
  | 'clock'
  | 'config'
  | 'database'
  | 'exportRenderer'
  | 'logger'
  | 'mediaStore'
  | 'rateLimiter'
  | 'rateTable'
>;

export async function createExport(
  dependencies: ExportDependencies,
  userId: string,
  request: ExportRequest,
  signal: AbortSignal,
): Promise<ExportFile> {
  const { clock, config, database, exportRenderer, mediaStore, rateTable } = dependencies;
  await dependencies.rateLimiter.consumePoint('exportsPerUser', userId);
  const user = await getUser(database, userId);
  const today = getUserDate(user, clock.getNow());
  if (request.lossDate !== null) {
    validateNotInFuture('lossDate', request.lossDate, addDays(today, 1));
  }
  const task: ExportTask = {
    request,
    userId,
    email: user.email,
    today,
    conversion: { homeCurrency: user.homeCurrency, exchangeRates: rateTable.getRates() },
    rows: await readExportRows({ database, userId }, request.lossDate),
    mediaDirectory: config.mediaDirectory,
  };
  const file = await exportRenderer.renderFile(task, signal);
  return request.format === 'zip' ? createDataArchive(mediaStore, task, file, signal) : file;
}

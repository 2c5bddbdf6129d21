import type { CalendarDate, CurrencyConversion, ExportRequest } from '@inventory/core';
import type { ExportRows } from './exportRepository';

/** The input of the worker thread, which has no database connection. */
export type ExportTask = {
  request: ExportRequest;
  userId: string;
  email: string;
  today: CalendarDate;
  conversion: CurrencyConversion;
  rows: ExportRows;
  mediaDirectory: string;
};

export type RenderRequest = { task: ExportTask; outputPath: string };

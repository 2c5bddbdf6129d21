import type { Category } from '../categories/category';
import type { CalendarDate } from '../dates';

/** Each format is also its file extension. */
export const EXPORT_FORMATS = ['pdf', 'xlsx', 'csv', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_GROUPINGS = ['room', 'category'] as const;
export type ExportGrouping = (typeof EXPORT_GROUPINGS)[number];

export type ExportScope =
  | { type: 'all' }
  /** The assets that are marked as stolen, lost or damaged. */
  | { type: 'losses' }
  | { type: 'room'; room: string }
  | { type: 'category'; category: Category }
  | { type: 'selection'; assetIds: string[] };

/** The body of `POST /exports`. A `zip` holds the whole account, whatever the other fields are. */
export type ExportRequest = {
  format: ExportFormat;
  scope: ExportScope;
  /** Determines ownership, ages and values. Null means today, with no date of loss printed. */
  lossDate: CalendarDate | null;
  grouping: ExportGrouping;
  hasEstimates: boolean;
  /** A BCP 47 tag. Its region selects the paper size and the format of amounts and dates. */
  locale: string;
};

export const MIME_TYPE_BY_EXPORT_FORMAT: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  zip: 'application/zip',
};

const BASE_NAME_BY_EXPORT_FORMAT: Record<ExportFormat, string> = {
  pdf: 'claim-report',
  xlsx: 'claim-worksheet',
  csv: 'inventory',
  zip: 'all-my-data',
};

export function createExportFileName(format: ExportFormat, date: CalendarDate): string {
  return `${BASE_NAME_BY_EXPORT_FORMAT[format]}-${date}.${format}`;
}

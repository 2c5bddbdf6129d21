import type { ExportFormat } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FolderArchive from 'lucide-react-native/icons/folder-archive';

type FormatDescription = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Follows "your" in a sentence. */
  noun: string;
};

export const DESCRIPTION_BY_FORMAT: Record<ExportFormat, FormatDescription> = {
  pdf: {
    icon: FileText,
    title: 'Claim report (PDF)',
    subtitle: 'With photos and receipts',
    noun: 'report',
  },
  xlsx: {
    icon: ClipboardList,
    title: 'Claim worksheet (XLSX)',
    subtitle: 'In the adjusters’ layout',
    noun: 'worksheet',
  },
  csv: {
    icon: FileSpreadsheet,
    title: 'Spreadsheet (CSV)',
    subtitle: 'Every field, for Excel or Sheets',
    noun: 'spreadsheet',
  },
  zip: {
    icon: FolderArchive,
    title: 'Download all my data',
    subtitle: 'Every item, photo and receipt',
    noun: 'download',
  },
};

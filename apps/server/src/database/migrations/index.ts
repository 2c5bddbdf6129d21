import { ACCOUNTS_MIGRATION } from './001_accounts';
import { INVENTORY_MIGRATION } from './002_inventory';
import { INGESTION_MIGRATION } from './003_ingestion';
import { GMAIL_MIGRATION } from './004_gmail';
import { VALUATION_MIGRATION } from './005_valuation';
import { ATTACHMENTS_MIGRATION } from './006_attachments';
import { MESSAGE_REVERSALS_MIGRATION } from './007_message_reversals';
import { IMPORT_MIGRATION } from './008_import';

/** The SQL of each migration. They run in the order of their names. */
export const MIGRATIONS: Record<string, string> = {
  '001_accounts': ACCOUNTS_MIGRATION,
  '002_inventory': INVENTORY_MIGRATION,
  '003_ingestion': INGESTION_MIGRATION,
  '004_gmail': GMAIL_MIGRATION,
  '005_valuation': VALUATION_MIGRATION,
  '006_attachments': ATTACHMENTS_MIGRATION,
  '007_message_reversals': MESSAGE_REVERSALS_MIGRATION,
  '008_import': IMPORT_MIGRATION,
};

import type { AccountTables } from '../accounts/accountTables';
import type { FileTables } from '../attachments/fileTables';
import type { AuthTables } from '../auth/authTables';
import type { CheckpointTables } from '../checkpoints/checkpointTables';
import type { ExchangeRateTables } from '../exchangeRates/exchangeRateTables';
import type { GmailTables } from '../gmail/gmailTables';
import type { ImportTables } from '../import/importTables';
import type { InboundMessageTables } from '../inboundMessages/inboundMessageTables';
import type { PurchaseTables } from '../purchases/purchaseTables';
import type { SyncTables } from '../sync/syncTables';

/** Every table, by name. Each feature declares its own next to its repository. */
export type Tables = AccountTables &
  AuthTables &
  SyncTables &
  FileTables &
  CheckpointTables &
  ExchangeRateTables &
  GmailTables &
  ImportTables &
  InboundMessageTables &
  PurchaseTables;

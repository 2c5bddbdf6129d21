import type { AccountTables } from '../accounts/accountTables';
import type { AuthTables } from '../auth/authTables';
import type { CheckpointTables } from '../checkpoints/checkpointTables';
import type { ExchangeRateTables } from '../exchangeRates/exchangeRateTables';
import type { InboundMessageTables } from '../inboundMessages/inboundMessageTables';
import type { PurchaseTables } from '../purchases/purchaseTables';
import type { SyncTables } from '../sync/syncTables';

/** Every table, by name. Each feature declares its own next to its repository. */
export type Tables = AccountTables &
  AuthTables &
  SyncTables &
  CheckpointTables &
  ExchangeRateTables &
  InboundMessageTables &
  PurchaseTables;

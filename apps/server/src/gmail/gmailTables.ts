import type { GmailImportPeriod, Timestamp } from '@inventory/core';
import type { Generated } from 'kysely';

export type GmailTables = {
  /** The latest authorization that each user started. */
  gmailAuthorizations: {
    userId: string;
    stateHash: string;
    encryptedCodeVerifier: Buffer;
    importPeriod: GmailImportPeriod;
    status: 'pending' | 'exchanging' | 'completed' | 'failed';
    expiresAt: Timestamp;
  };
  gmailConnections: {
    /** A reconnection has a new ID, so a step of the previous connection cannot change it. */
    id: Generated<string>;
    userId: string;
    mailboxAddress: string;
    encryptedGrant: Buffer;
    status: Generated<'connected' | 'error'>;
    nextStep: Generated<'check' | 'search' | 'fetch'>;
    nextStepAt: Timestamp;
    /** The number of consecutive steps that failed. */
    failureCount: Generated<number>;
    /** Every message up to this position was searched. Null until the first search ends. */
    historyId: string | null;
    /** The position at the start of the running search. */
    pendingHistoryId: string | null;
    /** The earliest arrival time that the next search covers. Null covers the whole mailbox. */
    searchStartAt: Timestamp | null;
    pageToken: string | null;
    /** Null unless a sync is running. */
    syncStartedAt: Timestamp | null;
    lastSyncAt: Timestamp | null;
  };
  /** The grants of removed connections that Google has not yet revoked. */
  gmailRevocations: { id: Generated<string>; encryptedGrant: Buffer };
};

import type { Timestamp } from '../dates';
import type { Money } from '../money';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The part of an account that the `updateSettings` mutation changes, offline too. */
export type Settings = {
  homeCurrency: string;
  /** The IANA name reported by the user's device. */
  timeZone: string;
  appearance: Appearance;
  isRecapEnabled: boolean;
  /** 1 is Monday and 7 is Sunday. */
  recapWeekday: number;
  /** Automatic sources skip items with a lower unit price. */
  minimumItemPrice: Money | null;
};

export type GmailImportProgress = {
  processedMessageCount: number;
  totalMessageCount: number;
  addedItemCount: number;
  /** The sync is waiting to retry after a rate limit or an outage. */
  isPaused: boolean;
};

export type GmailConnection = {
  /** `unavailable` means that the server has no Google credentials. */
  status: 'unavailable' | 'disconnected' | 'connected' | 'error';
  mailboxAddress: string | null;
  lastSyncAt: Timestamp | null;
  /** Null unless a sync is running. */
  progress: GmailImportProgress | null;
};

/** The request that Gmail sends to an address before it forwards mail to it automatically. */
export type ForwardingConfirmation = {
  url: string | null;
  code: string | null;
  requesterAddress: string | null;
  receivedAt: Timestamp;
};

export type Account = {
  userId: string;
  email: string;
  hasPassword: boolean;
  forwardingAddress: string;
  forwardingConfirmation: ForwardingConfirmation | null;
  gmail: GmailConnection;
  settings: Settings;
};

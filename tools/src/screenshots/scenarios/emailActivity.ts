import type { EmailActivityEntry } from '@inventory/core';
import type { Scenario, ScenarioContext } from '../scenario';

const ACTIVITY_PATH = '/email-activity';
const ACTIVITY_TAPS = ['Settings', 'Recent email activity'];
const ENTRY_INTERVAL_MS = 397 * 60_000;
const FROM_GMAIL = { source: 'gmail', gmailUrl: 'https://mail.google.com/mail/' } as const;
const LONG_MERCHANT =
  'The Original Northumberland and Scottish Borders Handwoven Rug, Carpet and Fine Upholstery Company, Online Trade Counter';

const ENTRIES: Partial<EmailActivityEntry>[] = [
  { outcome: 'queued' },
  { merchant: 'REI', addedItemCount: 3, reviewItemCount: 1, ...FROM_GMAIL },
  { outcome: 'failed', senderDomain: 'harborandpine.example', ...FROM_GMAIL },
  { outcome: 'possible_return', merchant: 'Amazon.com', reviewItemCount: 1 },
  { outcome: 'already_imported', merchant: LONG_MERCHANT },
  { outcome: 'not_physical', merchant: 'Apple' },
  { merchant: 'Etsy', addedItemCount: 2, reviewItemCount: 2 },
  { outcome: 'not_purchase', senderDomain: 'ups.com' },
  { outcome: 'below_minimum_price', merchant: 'IKEA' },
  { outcome: 'unmatched_reversal', merchant: 'Zappos' },
  { outcome: 'forwarding_confirmation', senderDomain: 'google.com' },
];

function stubActivity({ stubRequests }: ScenarioContext): Promise<void> {
  const entries = ENTRIES.map((overrides, index): EmailActivityEntry => ({
    id: String(index),
    source: 'forward',
    receivedAt: new Date(Date.now() - index * ENTRY_INTERVAL_MS).toISOString(),
    outcome: 'items_added',
    merchant: null,
    senderDomain: null,
    addedItemCount: 0,
    reviewItemCount: 0,
    gmailUrl: null,
    ...overrides,
  }));
  return stubRequests(ACTIVITY_PATH, { entries });
}

export const scenarios: Scenario[] = [
  {
    name: 'email-activity-list',
    isMain: true,
    prepare: stubActivity,
    taps: ACTIVITY_TAPS,
    expectedText: '3 items added',
  },
  {
    name: 'email-activity-failed',
    isMain: true,
    prepare: stubActivity,
    taps: [...ACTIVITY_TAPS, /Couldn’t be read/],
    expectedText: 'Open email in Gmail',
  },
  {
    name: 'email-activity-added',
    hasDemoInventory: true,
    prepare: stubActivity,
    taps: [...ACTIVITY_TAPS, /3 items added/],
    expectedText: 'Review items',
  },
  { name: 'email-activity-empty', taps: ACTIVITY_TAPS, expectedText: 'No recent emails' },
  {
    name: 'email-activity-loading',
    prepare: ({ stallRequests }) => stallRequests(ACTIVITY_PATH),
    taps: ACTIVITY_TAPS,
  },
  {
    name: 'email-activity-error',
    prepare: ({ failRequests }) => failRequests(ACTIVITY_PATH, 'internal_error'),
    taps: ACTIVITY_TAPS,
    expectedText: 'Can’t show your email activity',
  },
  {
    name: 'email-activity-offline',
    prepare: ({ stallRequests }) => stallRequests(ACTIVITY_PATH),
    taps: ACTIVITY_TAPS,
    interact: ({ goOffline }) => goOffline(),
    expectedText: /^Your emails are still being read/,
  },
];

import type { Account, GmailConnection, GmailImportProgress } from '@inventory/core';
import type { Scenario, ScenarioContext } from '../scenario';

const MS_PER_MINUTE = 60_000;
const LONG_MAILBOX_ADDRESS = 'samantha.alexandra.rivera-montgomery@design-and-architecture.example';

function overrideGmail(overrides: Partial<GmailConnection> = {}): Partial<Account> {
  return {
    gmail: {
      status: 'connected',
      mailboxAddress: 'sam.rivera@gmail.example',
      lastSyncAt: new Date(Date.now() - 4 * MS_PER_MINUTE).toISOString(),
      progress: null,
      ...overrides,
    },
  };
}

function overrideProgress(overrides: Partial<GmailImportProgress> = {}): Partial<Account> {
  const counts = { processedMessageCount: 86, totalMessageCount: 214, addedItemCount: 3 };
  return overrideGmail({ progress: { ...counts, isPaused: false, ...overrides } });
}

const UNAVAILABLE_ACCOUNT = overrideGmail({ status: 'unavailable', mailboxAddress: null });
const REVOKED_ACCOUNT = overrideGmail({ status: 'error' });

async function importDemoMailbox({ page, tapControl }: ScenarioContext): Promise<void> {
  const [consentPage] = await Promise.all([
    page.waitForEvent('popup'),
    tapControl('Agree and connect'),
  ]);
  await consentPage.getByRole('button', { name: 'Allow' }).click();
  await tapControl('Inventory');
}

export const scenarios: Scenario[] = [
  {
    name: 'gmail-disclosure',
    isMain: true,
    taps: ['Connect Gmail'],
    expectedText: 'How far back should we look?',
  },
  {
    name: 'gmail-disclosure-offline',
    taps: ['Connect Gmail', '3 years'],
    interact: ({ goOffline }) => goOffline(),
    expectedText: 'Needs connection',
  },
  {
    name: 'gmail-disclosure-failed',
    prepare: ({ failRequests }) => failRequests('/gmail/authorizations', 'service_unavailable'),
    taps: ['Connect Gmail', 'Agree and connect'],
    expectedText: 'We can’t reach the server',
  },
  {
    name: 'gmail-unavailable',
    accountOverrides: UNAVAILABLE_ACCOUNT,
    taps: ['Not available here'],
    expectedText: 'Gmail isn’t available here',
  },
  {
    name: 'gmail-import-searching',
    accountOverrides: overrideProgress({ processedMessageCount: 0, totalMessageCount: 0 }),
    expectedText: 'Looking for orders',
  },
  {
    name: 'gmail-import-inventory',
    isMain: true,
    taps: ['Connect Gmail', 'Everything'],
    interact: importDemoMailbox,
    expectedText: 'Dell UltraSharp',
  },
  {
    name: 'gmail-import-paused',
    hasDemoInventory: true,
    accountOverrides: overrideProgress({ isPaused: true }),
    expectedText: 'Gmail is busy',
  },
  {
    name: 'gmail-reconnect-home',
    isMain: true,
    hasDemoInventory: true,
    accountOverrides: REVOKED_ACCOUNT,
    expectedText: 'Reconnect Gmail',
  },
  {
    name: 'gmail-reconnect-inventory',
    hasDemoInventory: true,
    accountOverrides: REVOKED_ACCOUNT,
    taps: ['Inventory'],
    expectedText: 'Highest value',
  },
  {
    name: 'gmail-settings-unavailable',
    accountOverrides: UNAVAILABLE_ACCOUNT,
    taps: ['Settings'],
    expectedText: 'Use forwarding instead',
  },
  { name: 'gmail-settings-disconnected', taps: ['Settings'], expectedText: 'Not connected' },
  {
    name: 'gmail-settings-syncing',
    isMain: true,
    accountOverrides: overrideProgress(),
    taps: ['Settings'],
    expectedText: 'Syncing',
  },
  {
    name: 'gmail-settings-connected',
    isMain: true,
    accountOverrides: overrideGmail(),
    taps: ['Settings'],
    expectedText: 'Last synced',
  },
  {
    name: 'gmail-settings-error',
    accountOverrides: REVOKED_ACCOUNT,
    taps: ['Settings'],
    expectedText: 'Stopped',
  },
  {
    name: 'gmail-settings-offline',
    accountOverrides: overrideGmail({ mailboxAddress: LONG_MAILBOX_ADDRESS }),
    taps: ['Settings'],
    async interact({ waitForText, goOffline }) {
      await waitForText('Last synced');
      await goOffline();
    },
    expectedText: /^Needs connection$/,
  },
  {
    name: 'gmail-disconnect',
    accountOverrides: overrideGmail(),
    taps: ['Settings', 'Disconnect'],
    expectedText: 'Disconnect Gmail?',
  },
];

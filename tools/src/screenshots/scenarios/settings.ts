import type { Scenario, ScenarioContext } from '../scenario';

async function scrollToEnd({ page }: ScenarioContext): Promise<void> {
  await page.getByText('Delete account').scrollIntoViewIfNeeded();
}

async function enableRecap({ page, tapControl }: ScenarioContext): Promise<void> {
  await tapControl('Weekly recap');
  await page.getByRole('switch', { checked: true }).waitFor();
}

async function changeSettingOffline(context: ScenarioContext): Promise<void> {
  await context.waitForText('Forwarding address');
  await context.goOffline();
  await enableRecap(context);
  await context.waitForText('Needs connection to regenerate');
}

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    isMain: true,
    hasDemoInventory: true,
    taps: ['Settings'],
    interact: enableRecap,
  },
  { name: 'settings-account', isMain: true, taps: ['Settings'], interact: scrollToEnd },
  { name: 'settings-offline', taps: ['Settings'], interact: changeSettingOffline },
  {
    name: 'settings-offline-account',
    taps: ['Settings'],
    async interact(context) {
      await changeSettingOffline(context);
      await scrollToEnd(context);
    },
  },
  {
    name: 'settings-notifications-denied',
    deviceState: { notificationPermission: 'denied' },
    taps: ['Settings', 'Weekly recap'],
    expectedText: 'Notifications are off',
  },
  {
    name: 'settings-regenerate',
    isMain: true,
    taps: ['Settings', 'Regenerate'],
    expectedText: 'Get a new address?',
  },
  { name: 'settings-recap-day', taps: ['Settings', 'Recap day'], expectedText: 'Sunday' },
  { name: 'settings-currency', taps: ['Settings', 'Home currency'], expectedText: 'Euro' },
  { name: 'settings-appearance', taps: ['Settings', 'Appearance'], expectedText: 'Dark' },
  {
    name: 'settings-minimum-price',
    taps: ['Settings', 'Skip items under'],
    interact: ({ fillField }) => fillField('Price per item', '25'),
  },
  {
    name: 'settings-privacy',
    isMain: true,
    taps: ['Settings', 'What we store'],
    expectedText: 'From your order emails',
  },
  {
    name: 'settings-password-first',
    taps: ['Settings', 'Set a password', 'Save password'],
    expectedText: 'Choose a password.',
  },
  {
    name: 'settings-password-change',
    isMain: true,
    accountOverrides: { hasPassword: true },
    taps: ['Settings', 'Change password'],
    expectedText: 'New password',
  },
  {
    name: 'settings-password-forgotten',
    accountOverrides: { hasPassword: true },
    taps: ['Settings', 'Change password', 'Forgot your current password?'],
    expectedText: 'Check your email',
  },
  {
    name: 'settings-sign-out-others',
    taps: ['Settings', 'Sign out other devices'],
    expectedText: 'Sign them out',
  },
  {
    name: 'settings-sign-out-unsent',
    taps: ['Settings'],
    async interact(context) {
      await changeSettingOffline(context);
      await context.tapControl('Sign out');
    },
    expectedText: 'Sign out anyway',
  },
  {
    name: 'settings-delete-account',
    isMain: true,
    hasDemoInventory: true,
    taps: ['Settings', 'Delete account'],
    interact: ({ fillField }) => fillField('Type DELETE to confirm', 'DELETE'),
    expectedText: /items, photos and receipts/,
  },
];

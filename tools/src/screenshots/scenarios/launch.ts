import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'launch-database-error',
    isMain: true,
    taps: ['Inventory'],
    async interact({ setDeviceState, launchApp }) {
      await setDeviceState({ failingQueryPattern: 'from syncState' });
      await launchApp();
    },
    expectedText: 'Something went wrong',
    expectedConsoleError: /Failed to restore the session/,
  },
];

import type { ForwardingConfirmation } from '@inventory/core';
import type { Scenario } from '../scenario';

const FORWARDING_TAPS = ['Settings', /^Set up automatic forwarding/];

const CONFIRMATION: ForwardingConfirmation = {
  url: 'https://mail-settings.google.com/mail/vf-sample',
  code: null,
  requesterAddress: 'sam@example.com',
  receivedAt: new Date().toISOString(),
};

export const scenarios: Scenario[] = [
  {
    name: 'forwarding-gmail',
    isMain: true,
    taps: FORWARDING_TAPS,
    expectedText: 'Add the address',
  },
  { name: 'forwarding-outlook', taps: [...FORWARDING_TAPS, 'Outlook'], expectedText: 'Add a rule' },
  {
    name: 'forwarding-confirmation',
    accountOverrides: { forwardingConfirmation: CONFIRMATION },
    taps: FORWARDING_TAPS,
    expectedText: 'Gmail asks you to confirm',
  },
  {
    name: 'forwarding-confirmation-code',
    isMain: true,
    accountOverrides: {
      forwardingConfirmation: {
        ...CONFIRMATION,
        code: '482915307',
        requesterAddress: 'alexandra.montgomery-whitfield@mail.harborandpine.example',
      },
    },
    taps: FORWARDING_TAPS,
    expectedText: '482915307',
  },
  {
    name: 'forwarding-settings-row',
    accountOverrides: { forwardingConfirmation: CONFIRMATION },
    taps: ['Settings'],
    interact: ({ page }) => page.getByText('Skip items under').scrollIntoViewIfNeeded(),
    expectedText: 'Gmail’s confirmation is waiting',
  },
];

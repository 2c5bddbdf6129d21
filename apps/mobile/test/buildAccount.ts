import { randomUUID } from 'node:crypto';

export function buildAccount({ gmail = {}, settings = {}, ...overrides } = {}) {
  return {
    userId: randomUUID(),
    email: 'sam@example.com',
    hasPassword: false,
    forwardingAddress: 'k7m2p9x4qa@in.example.com',
    forwardingConfirmation: null,
    gmail: {
      status: 'disconnected',
      mailboxAddress: null,
      lastSyncAt: null,
      progress: null,
      ...gmail,
    },
    settings: {
      homeCurrency: 'USD',
      timeZone: 'UTC',
      appearance: 'system',
      isRecapEnabled: false,
      recapWeekday: 1,
      minimumItemPrice: null,
      ...settings,
    },
    ...overrides,
  };
}

import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'sync-server-error',
    isMain: true,
    prepare: ({ failRequests }) => failRequests('/sync/*', 'internal_error'),
    expectedText: 'Can’t sync right now',
  },
];

import type { Scenario, ScenarioContext } from '../scenario';

async function submitPassword({ fillField, page }: ScenarioContext): Promise<void> {
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'wrong password');
  await page.keyboard.press('Enter');
}

async function enterCode(context: ScenarioContext, code: string): Promise<void> {
  await context.fillField('Email', context.session.account.email);
  await context.tapControl('Email me a code instead');
  await context.fillField('Sign-in code', code);
}

const signedOutScenarios: Scenario[] = [
  { name: 'auth-welcome', isMain: true, expectedText: 'Know what you own' },
  { name: 'auth-create-account', taps: ['Create account'] },
  {
    name: 'auth-wrong-password',
    interact: submitPassword,
    expectedText: 'don’t match',
    expectedConsoleError: /status of 403/,
  },
  {
    name: 'auth-too-many-attempts',
    prepare: ({ failRequests }) => failRequests('/auth/*', 'too_many_attempts'),
    interact: submitPassword,
    expectedText: 'Too many attempts',
  },
  {
    name: 'auth-server-unreachable',
    isMain: true,
    prepare: ({ failRequests }) => failRequests('/auth/*'),
    interact: submitPassword,
    expectedText: 'Can’t sign in right now',
  },
  {
    name: 'auth-reset-password',
    isMain: true,
    taps: ['Forgot password?'],
    expectedText: 'Reset password',
  },
  {
    name: 'auth-code',
    isMain: true,
    interact: (context) => enterCode(context, '481'),
    expectedText: 'Send a new code in',
  },
  {
    name: 'auth-code-wrong',
    prepare: ({ failRequests }) => failRequests('/auth/code-sign-in', 'wrong_code'),
    interact: (context) => enterCode(context, '481516'),
    expectedText: 'That code isn’t right',
  },
  {
    name: 'auth-code-expired',
    prepare: ({ failRequests }) => failRequests('/auth/code-sign-in', 'expired_code'),
    interact: (context) => enterCode(context, '481516'),
    expectedText: 'That code has expired',
  },
  {
    name: 'auth-code-server-unreachable',
    prepare: ({ failRequests }) => failRequests('/auth/code-sign-in'),
    interact: (context) => enterCode(context, '481516'),
    expectedText: 'Can’t sign in right now',
  },
];

export const scenarios: Scenario[] = [
  ...signedOutScenarios.map((scenario) => ({ ...scenario, isSignedOut: true })),
  {
    name: 'auth-session-revoked',
    prepare: ({ failRequests }) => failRequests('/sync/*', 'invalid_session'),
    expectedText: 'You were signed out',
  },
  {
    name: 'auth-account-deleted',
    prepare: ({ failRequests }) => failRequests('/sync/*', 'account_deleted'),
    expectedText: 'Your account has been deleted',
  },
];

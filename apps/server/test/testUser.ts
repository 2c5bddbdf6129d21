import { randomUUID } from 'node:crypto';
import {
  SYNCED_TABLES,
  type Account,
  type PullRequest,
  type PullResponse,
  type PushResponse,
  type SendCodeResponse,
  type SignInResponse,
  type SyncCursor,
  type SyncedRows,
} from '@inventory/core';
import { createApiClient } from './apiClient';

export type TestUser = ReturnType<typeof createTestUser>;

export type SignInOptions = {
  email?: string;
  password?: string;
  homeCurrency?: string;
  timeZone?: string;
};

type SignInServer = { url: string; getLatestCode: (email: string) => string | undefined };

/** Returns the rows that a phone has after it applies `pages` in order. */
export function mergePages(pages: PullResponse[]) {
  const entries = SYNCED_TABLES.map((table) => {
    const rowById = new Map();
    for (const { upserts, tombstones } of pages) {
      upserts?.[table]?.forEach((row) => rowById.set(row.id, row));
      tombstones?.[table]?.forEach((id) => rowById.delete(id));
    }
    return [table, [...rowById.values()]];
  });
  return Object.fromEntries(entries) as SyncedRows;
}

export function createTestUser(url: string, { token, account }: SignInResponse) {
  const client = createApiClient(url, token);

  function pullPage(request: Partial<PullRequest> = {}) {
    const defaults = {
      cursor: null,
      dirtyRowIds: {},
      isAccountDirty: false,
      exchangeRatesDate: null,
    };
    return client.postJson<PullResponse>('/sync/pull', { ...defaults, ...request });
  }

  async function pullPages(cursor: SyncCursor | null = null): Promise<PullResponse[]> {
    const page = await pullPage({ cursor });
    return page.remainingRowCount === 0 ? [page] : [page, ...(await pullPages(page.cursor))];
  }

  return {
    ...client,
    token,
    /** The account at sign-in. `pullAccount` returns the current one. */
    account,
    userId: account.userId,
    email: account.email,
    pullPage,
    pullPages,
    pullRows: async () => mergePages(await pullPages()),
    pullAccount: async () => (await pullPage()).account as Account,
    async pushMutations(...mutations: { id: string }[]) {
      return (await client.postJson<PushResponse>('/sync/push', { mutations })).results;
    },
  };
}

/** Signs in by code, as a new user unless `email` has an account. `password` sets a new password. */
export async function signInUser(
  { url, getLatestCode }: SignInServer,
  {
    email = `${randomUUID()}@example.test`,
    password,
    homeCurrency = 'USD',
    timeZone = 'UTC',
  }: SignInOptions = {},
) {
  const { postJson } = createApiClient(url);
  const purpose = password === undefined ? 'sign_in' : 'sign_up';
  const { challengeId } = await postJson<SendCodeResponse>('/auth/codes', { email, purpose });
  const response = await postJson<SignInResponse>('/auth/code-sign-in', {
    challengeId,
    code: getLatestCode(email),
    newPassword: password,
    homeCurrency,
    timeZone,
  });
  return createTestUser(url, response);
}

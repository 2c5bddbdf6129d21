import { gmail } from '@googleapis/gmail';
import type { Timestamp } from '@inventory/core';
import { GoogleError, throwGoogleError } from './googleError';
import { createOAuthClient, type GoogleDependencies, type GoogleTokens } from './oauthClient';

export const MAX_GMAIL_MESSAGE_BYTES = 10 * 1024 * 1024;

const BASE64_SIZE_RATIO = 4 / 3;
const MAX_RESPONSE_BYTES = Math.ceil(MAX_GMAIL_MESSAGE_BYTES * BASE64_SIZE_RATIO);
const MAX_PAGE_SIZE = 500;
const TIMEOUT_MS = 20_000;

export type MessageReference = { id: string; threadId: string };

type MessagePage = { messages: MessageReference[]; nextPageToken: string | null };

type FetchedMessage = { rawMessage: Buffer; gmailReceivedAt: Timestamp | null };

/** Each request rejects with a GoogleError. */
export type GmailClient = {
  getProfile: () => Promise<{ emailAddress: string; historyId: string }>;
  /** Rejects with `not_found` when `startHistoryId` has expired. */
  checkHistory: (startHistoryId: string) => Promise<{ hasNewMessages: boolean; historyId: string }>;
  searchMessages: (query: string, pageToken: string | null) => Promise<MessagePage>;
  fetchMessage: (messageId: string) => Promise<FetchedMessage>;
  /** Returns the tokens with the latest access token. */
  getTokens: () => GoogleTokens;
};

export function createGmailClient(
  dependencies: GoogleDependencies,
  tokens: GoogleTokens,
): GmailClient {
  const oauthClient = createOAuthClient(dependencies);
  oauthClient.setCredentials(tokens);
  const { users } = gmail({
    version: 'v1',
    auth: oauthClient,
    rootUrl: dependencies.googleEndpoints.gmailOrigin,
    // The library's retries ignore the time that Google asks for.
    retry: false,
    timeout: TIMEOUT_MS,
    maxContentLength: MAX_RESPONSE_BYTES,
  });

  async function sendRequest<Body>(request: () => Promise<{ data: Body }>): Promise<Body> {
    try {
      return (await request()).data;
    } catch (libraryError) {
      const error = new GoogleError(libraryError);
      if (error.kind !== 'invalid_token') {
        throw error;
      }
    }
    // The library does not refresh an access token that Google refuses before its expiry time.
    await oauthClient.refreshAccessToken().catch(throwGoogleError);
    return (await request().catch(throwGoogleError)).data;
  }

  return {
    async getProfile() {
      const profile = await sendRequest(() => users.getProfile({ userId: 'me' }));
      return { emailAddress: String(profile.emailAddress), historyId: String(profile.historyId) };
    },
    async checkHistory(startHistoryId) {
      const { history, nextPageToken, historyId } = await sendRequest(() =>
        users.history.list({ userId: 'me', startHistoryId, historyTypes: ['messageAdded'] }),
      );
      const hasNewMessages = Boolean(history?.length) || Boolean(nextPageToken);
      return { hasNewMessages, historyId: historyId ?? startHistoryId };
    },
    async searchMessages(query, pageToken) {
      const { messages = [], nextPageToken = null } = await sendRequest(() =>
        users.messages.list({
          userId: 'me',
          q: query,
          maxResults: MAX_PAGE_SIZE,
          pageToken: pageToken ?? undefined,
        }),
      );
      return { messages: messages as MessageReference[], nextPageToken };
    },
    async fetchMessage(id) {
      const { raw, internalDate } = await sendRequest(() =>
        users.messages.get({ userId: 'me', id, format: 'raw' }),
      );
      return {
        rawMessage: Buffer.from(raw ?? '', 'base64url'),
        gmailReceivedAt: internalDate ? new Date(Number(internalDate)).toISOString() : null,
      };
    },
    getTokens: () => oauthClient.credentials,
  };
}

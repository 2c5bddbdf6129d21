import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { FakeMailbox, GmailFailure } from '@inventory/fakes/google/fakeMailbox';
import {
  startFakeGoogleServer,
  type FakeGoogleServer,
} from '@inventory/fakes/google/fakeGoogleServer';
import { gmailDispatchJob } from '../src/gmail/syncJobs';
import { buildOrderEmail } from './emails';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';
import { waitUntil } from './waitUntil';

export const TENT_EMAIL = buildOrderEmail({
  transactionId: 'NW-1000001',
  items: [{ name: 'Camping Tent', price: 250 }],
});
export const LAMP_EMAIL = buildOrderEmail({
  transactionId: 'NW-1000002',
  items: [{ name: 'Desk Lamp', price: 40 }],
});

export type GmailTestServer = Awaited<ReturnType<typeof startGmailTestServer>>;

/** Returns the options of a server that uses `google`, with no pause between messages. */
export function createGmailServerOptions(
  google: FakeGoogleServer,
  options: TestServerOptions = {},
) {
  return {
    ...options,
    environment: {
      ...google.clientEnvironment,
      GOOGLE_REDIRECT_URI: 'https://api.example.test/gmail/callback',
      GMAIL_MESSAGES_PER_MINUTE: '1000000',
      ...options.environment,
    },
    adapters: { ...options.adapters, googleEndpoints: google.endpoints },
  };
}

/** Starts a test server together with its own fake Google server. */
export async function startGmailTestServer(options: TestServerOptions = {}) {
  const google = await startFakeGoogleServer();
  const server = await startTestServer(createGmailServerOptions(google, options));
  return {
    ...server,
    google,
    async stop() {
      await server.stop();
      await google.close();
    },
  };
}

export async function createMailbox({ google }: GmailTestServer, rawMessages: string[] = []) {
  const mailbox = google.createMailbox(`${randomUUID()}@gmail.example`);
  for (const rawMessage of rawMessages) {
    await mailbox.addMessage(rawMessage);
  }
  return mailbox;
}

/** Submits the consent page as a browser does, and returns the URL that then opens the app. */
export async function submitConsent(server: TestServer, authorizationUrl: string, form: object) {
  const body = new URLSearchParams({ decision: 'allow', isScopeGranted: 'on', ...form });
  const consent = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  const { pathname, search } = new URL(String(consent.headers.get('location')));
  const callback = await server.sendRequest('GET', pathname + search);
  return String(callback.headers.get('location'));
}

/** Signs in a new user, who has the Gmail actions of the app. */
export async function signInGmailUser(server: TestServer) {
  const user = await server.signInUser();

  const pullGmail = async () => (await user.pullAccount()).gmail;
  const waitUntilSynced = () => waitUntil(async () => (await pullGmail()).progress === null);
  const completeAuthorization = (body: object) =>
    user.sendRequest('PUT', '/gmail/connection', body);

  async function requestAuthorizationUrl(importPeriod = 'one_year') {
    const response = await user.sendRequest('POST', '/gmail/authorizations', { importPeriod });
    return response.body.authorizationUrl as string;
  }

  /** Returns the `code` and `state` that the app receives. */
  async function authorizeMailbox(
    { address }: FakeMailbox,
    { importPeriod = 'one_year', ...form } = {},
  ) {
    const authorizationUrl = await requestAuthorizationUrl(importPeriod);
    const appUrl = await submitConsent(server, authorizationUrl, { address, ...form });
    return Object.fromEntries(new URL(appUrl).searchParams);
  }

  async function connectMailbox(mailbox: FakeMailbox, options = {}) {
    return completeAuthorization(await authorizeMailbox(mailbox, options));
  }

  return {
    ...user,
    pullGmail,
    waitUntilSynced,
    requestAuthorizationUrl,
    authorizeMailbox,
    completeAuthorization,
    connectMailbox,
    disconnectMailbox: () => user.sendRequest('DELETE', '/gmail/connection'),
    waitUntilPaused: () => waitUntil(async () => (await pullGmail()).progress?.isPaused),
    pullAssetNames: async () => (await user.pullRows()).assets.map(({ name }) => name).sort(),
    async importMailbox(mailbox: FakeMailbox, options = {}) {
      await connectMailbox(mailbox, options);
      await waitUntilSynced();
    },
    async syncMailbox() {
      await user.sendRequest('POST', '/gmail/sync');
      await waitUntilSynced();
    },
  };
}

/** Advances the clock and runs the job that the schedule would run. */
export async function dispatchSyncsAfter(server: TestServer, duration: object) {
  server.clock.advanceTime(duration);
  await gmailDispatchJob.run(server.dependencies, undefined);
}

export function listFetchedMessageIds({ requests }: FakeMailbox) {
  return requests.flatMap(({ messageId }) => messageId ?? []);
}

/** Makes every request, or those for `messageId`, fail until the result is called. */
export function failRequests(mailbox: FakeMailbox, failure: GmailFailure, messageId?: string) {
  mailbox.interceptRequest = async (request) =>
    messageId === undefined || request.messageId === messageId ? failure : undefined;
  return () => delete mailbox.interceptRequest;
}

/** Delays the response for `messageId` until the result is called. */
export function stallMessageFetch(mailbox: FakeMailbox, messageId: string) {
  const controller = new AbortController();
  const release = once(controller.signal, 'abort');
  mailbox.interceptRequest = async (request) => {
    if (request.messageId === messageId) {
      await release;
    }
    return undefined;
  };
  return () => controller.abort();
}

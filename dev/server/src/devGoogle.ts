import { DEMO_MAILBOX_ADDRESS } from '@inventory/fakes/google/demoEmails';
import { seedDemoMailbox } from '@inventory/fakes/google/demoMailbox';
import { createDemoMailboxRouter } from '@inventory/fakes/google/demoMailboxPage';
import {
  startFakeGoogleServer,
  type FakeGoogleServer,
} from '@inventory/fakes/google/fakeGoogleServer';
import type { Environment } from '@inventory/server/config/environment';
import { DEFAULT_GMAIL_APP_URL } from '@inventory/server/gmail/gmailConfig';
import { Router, type Request } from 'express';
import { ALL_INTERFACES_HOST, findNetworkAddress } from './networkAddress';

const PHONE_USER_AGENT_PATTERN = /iPhone|iPad|Android/;

function appendQuery(url: string, request: Request): string {
  return url + new URL(request.url, url).search;
}

/** @param host - The API's HTTP_HOST, so that a phone that reaches the API also reaches this server. */
export async function startDevGoogleServer(host: string | undefined): Promise<FakeGoogleServer> {
  const publicHost = host === ALL_INTERFACES_HOST ? findNetworkAddress() : host;
  const googleServer = await startFakeGoogleServer({ host, publicHost });
  const mailbox = googleServer.createMailbox(DEMO_MAILBOX_ADDRESS);
  await seedDemoMailbox(mailbox, new Date());
  googleServer.addRouter(createDemoMailboxRouter(mailbox));
  return googleServer;
}

/** Its two URLs are the routes of `createRedirectRouter`. */
export function getGoogleEnvironment({ url, clientEnvironment }: FakeGoogleServer): Environment {
  return {
    ...clientEnvironment,
    GOOGLE_REDIRECT_URI: `${url}/redirects/api`,
    GMAIL_APP_URL: `${url}/redirects/app`,
  };
}

/**
 * Resolves the two URLs that the configuration cannot hold: the API's port is unknown until it
 * listens, and the preview and a phone have different app URLs.
 */
export function createRedirectRouter(apiPort: number, previewUrl: string | undefined): Router {
  const router = Router();
  router.get('/redirects/api', (request, response) => {
    response.redirect(appendQuery(`http://${request.hostname}:${apiPort}/gmail/callback`, request));
  });
  router.get('/redirects/app', (request, response) => {
    const isPhone = PHONE_USER_AGENT_PATTERN.test(request.get('User-Agent') ?? '');
    const appUrl = previewUrl && !isPhone ? `${previewUrl}/app-link/gmail` : DEFAULT_GMAIL_APP_URL;
    response.redirect(appendQuery(appUrl, request));
  });
  return router;
}

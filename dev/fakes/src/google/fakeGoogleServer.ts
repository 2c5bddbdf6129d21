import type { GoogleEndpoints } from '@inventory/server/gmail/google/googleEndpoints';
import { startHttpServer } from '@inventory/server/http/httpServer';
import express, { type Router } from 'express';
import { createFakeGmailApi } from './fakeGmailApi';
import { FakeMailbox } from './fakeMailbox';
import { createFakeOAuthApi, FAKE_CLIENT_ID, FAKE_CLIENT_SECRET } from './fakeOAuthApi';

const LOOPBACK_HOST = '127.0.0.1';

type FakeGoogleOptions = {
  /** The address to listen on. */
  host?: string;
  /** The address by which clients reach the server. */
  publicHost?: string;
};

export type FakeGoogleServer = {
  url: string;
  endpoints: GoogleEndpoints;
  /** The server's variables for the only OAuth client that the fake accepts. */
  clientEnvironment: Record<string, string>;
  createMailbox: (address: string) => FakeMailbox;
  addRouter: (router: Router) => void;
  /** While true, every request gets 503. */
  setIsDown: (isDown: boolean) => void;
  close: () => Promise<void>;
};

/** Starts Google's OAuth endpoints and the Gmail API on a free port. All state is in memory. */
export async function startFakeGoogleServer({
  host = LOOPBACK_HOST,
  publicHost = host,
}: FakeGoogleOptions = {}): Promise<FakeGoogleServer> {
  const mailboxes: FakeMailbox[] = [];
  let isDown = false;

  const app = express();
  app.use((_request, response, next) => (isDown ? response.sendStatus(503) : next()));
  app.use(createFakeOAuthApi(mailboxes), createFakeGmailApi(mailboxes));
  const { port, close } = await startHttpServer(app, host, 0);
  const url = `http://${publicHost}:${port}`;

  return {
    url,
    endpoints: {
      authorizationUrl: `${url}/authorize`,
      tokenUrl: `${url}/token`,
      revocationUrl: `${url}/revoke`,
      gmailOrigin: url,
    },
    clientEnvironment: {
      GOOGLE_CLIENT_ID: FAKE_CLIENT_ID,
      GOOGLE_CLIENT_SECRET: FAKE_CLIENT_SECRET,
    },
    createMailbox(address) {
      const mailbox = new FakeMailbox(address);
      mailboxes.push(mailbox);
      return mailbox;
    },
    addRouter(router) {
      app.use(router);
    },
    setIsDown(value) {
      isDown = value;
    },
    close,
  };
}

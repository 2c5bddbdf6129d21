import { getCalendarDate, type Account } from '@inventory/core';
import { createEcbResponse, startFakeEcbServer } from '@inventory/fakes/fakeEcbServer';
import { startMailCaptureServer } from '@inventory/fakes/mailCaptureServer';
import { findLatestSignInCode } from '@inventory/fakes/signInCode';
import { SOURCE_EXPORT_WORKER } from '@inventory/fakes/sourceExportWorker';
import { createSourceExtractionPool } from '@inventory/fakes/sourceExtractionPool';
import { createAdapters, type Adapters } from '@inventory/server/adapters';
import { loadConfig } from '@inventory/server/config/config';
import type { Environment } from '@inventory/server/config/environment';
import { createLogger } from '@inventory/server/logging/logger';
import type { OutgoingMail } from '@inventory/server/mail/mailer';
import { startServer, type RunningServer } from '@inventory/server/server';
import { startWithShutdownStack, type ShutdownStack } from '@inventory/server/shutdownStack';
import createPrettyStream from 'pino-pretty';
import { seedDemoAccount } from './demo/demoAccount';
import { createDemoPriceLookup } from './demo/demoPrices';
import { createDevApp } from './devApp';
import { DEV_ENVIRONMENT } from './devEnvironment';
import { createRedirectRouter, getGoogleEnvironment, startDevGoogleServer } from './devGoogle';
import { prepareServices } from './prepareServices';

type DevServerOptions = {
  /** Overrides the variables of DEV_ENVIRONMENT. */
  environment?: Environment;
  adapters?: Partial<Adapters>;
  /** The origin to which a Gmail authorization in a desktop browser returns. */
  previewUrl?: string;
  onMail?: (mail: OutgoingMail) => void;
};

export type DevServer = RunningServer & {
  apiUrl: string;
  googleUrl: string;
  demoAccount: Account;
  sentMails: OutgoingMail[];
  getLatestCode: (email: string) => string | undefined;
};

async function startComponents(
  options: DevServerOptions,
  shutdownStack: ShutdownStack,
): Promise<DevServer> {
  const sentMails: OutgoingMail[] = [];
  const mailServer = await startMailCaptureServer((mail) => {
    sentMails.push(mail);
    options.onMail?.(mail);
  });
  shutdownStack.addStep(mailServer.close);

  const ecbServer = await startFakeEcbServer(() =>
    createEcbResponse(getCalendarDate(new Date(), 'utc')),
  );
  shutdownStack.addStep(ecbServer.close);

  const googleServer = await startDevGoogleServer(options.environment?.HTTP_HOST || undefined);
  shutdownStack.addStep(googleServer.close);

  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    ...options.environment,
    ...getGoogleEnvironment(googleServer),
    OUTGOING_SMTP_URL: mailServer.url,
    ECB_RATES_URL: ecbServer.url,
  });
  await prepareServices(config);

  const logger = createLogger(config.logLevel, createPrettyStream({ sync: true }));
  const extractionPool = createSourceExtractionPool();
  shutdownStack.addStep(extractionPool.close);
  const adapters = {
    ...createAdapters(config, logger, extractionPool, SOURCE_EXPORT_WORKER),
    ...(config.priceFilePath === undefined && { priceLookup: createDemoPriceLookup(new Date()) }),
    googleEndpoints: googleServer.endpoints,
    ...options.adapters,
  };

  const server = await startServer(config, adapters, { wrapRequestListener: createDevApp });
  shutdownStack.addStep(server.stop);
  googleServer.addRouter(createRedirectRouter(Number(server.httpPort), options.previewUrl));
  return {
    ...server,
    apiUrl: `http://127.0.0.1:${String(server.httpPort)}`,
    googleUrl: googleServer.url,
    demoAccount: await seedDemoAccount(server.dependencies),
    sentMails,
    getLatestCode: (email) => findLatestSignInCode(sentMails, email),
    stop: shutdownStack.runSteps,
  };
}

/** Starts the real server with the demo account and local replacements for external services. */
export function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  return startWithShutdownStack((shutdownStack) => startComponents(options, shutdownStack));
}

import type { RequestListener } from 'node:http';
import type { Adapters } from './adapters';
import type { Config } from './config/config';
import { createDependencies, type Dependencies } from './dependencies';
import { startSmtpReceiver } from './forwarding/smtpReceiver';
import { createApp } from './http/app';
import { startHttpServer } from './http/httpServer';
import { JOB_DEFINITIONS } from './jobs/jobDefinitions';
import { startScheduler } from './jobs/scheduler';
import { startWorkers } from './jobs/workers';
import { startWithShutdownStack, type ShutdownStack } from './shutdownStack';

type ServerOptions = {
  /** Lets the entry point handle a request before the API does. */
  wrapRequestListener?: (apiListener: RequestListener) => RequestListener;
};

/** A port is absent when the process does not have the role that listens on it. */
type ServerPorts = { httpPort?: number; smtpPort?: number };

export type RunningServer = ServerPorts & {
  dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop: () => Promise<void>;
};

async function startRoles(
  dependencies: Dependencies,
  { wrapRequestListener = (apiListener) => apiListener }: ServerOptions,
  shutdownStack: ShutdownStack,
): Promise<ServerPorts> {
  const { config } = dependencies;
  const ports: ServerPorts = {};
  if (config.roles.includes('worker')) {
    shutdownStack.addStep(startWorkers(dependencies, JOB_DEFINITIONS).close);
    if (config.isSchedulerEnabled) {
      const scheduler = await startScheduler(dependencies, JOB_DEFINITIONS);
      shutdownStack.addStep(scheduler.close);
    }
  }
  if (config.roles.includes('api')) {
    const requestListener = wrapRequestListener(createApp(dependencies));
    const httpServer = await startHttpServer(requestListener, config.httpHost, config.httpPort);
    shutdownStack.addStep(httpServer.close);
    ports.httpPort = httpServer.port;
  }
  if (config.roles.includes('smtp')) {
    const smtpReceiver = await startSmtpReceiver(dependencies);
    shutdownStack.addStep(smtpReceiver.close);
    ports.smtpPort = smtpReceiver.port;
  }
  return ports;
}

export function startServer(
  config: Config,
  adapters: Adapters,
  options: ServerOptions = {},
): Promise<RunningServer> {
  return startWithShutdownStack(async (shutdownStack) => {
    const dependencies = await createDependencies(config, adapters, shutdownStack);
    const ports = await startRoles(dependencies, options, shutdownStack);
    adapters.logger.info({ roles: config.roles, ...ports }, 'Server started');
    return { ...ports, dependencies, stop: shutdownStack.runSteps };
  });
}

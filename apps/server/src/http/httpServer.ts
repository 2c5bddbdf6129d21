import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ConfigError } from '../config/environment';

// Longer than the 60 s of common proxies, which would otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export type HttpServer = {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  close: () => Promise<void>;
};

export async function startHttpServer(
  requestListener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new ConfigError(`Cannot listen on HTTP_HOST and HTTP_PORT (${String(error)})`);
  });
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A keep-alive connection stays open after the response that was in progress.
      const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}

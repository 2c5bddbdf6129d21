import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_PORT_BY_PROTOCOL: Record<string, number> = {
  'postgres:': 5432,
  'postgresql:': 5432,
  'redis:': 6379,
};

/** Simulates an outage of PostgreSQL or Redis for the clients that connect through `url`. */
export async function startTcpProxy(serviceUrl: string) {
  const { hostname, port, protocol } = new URL(serviceUrl);
  const servicePort = Number(port || DEFAULT_PORT_BY_PROTOCOL[protocol]);
  const clientSockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (clientSocket) => {
    const serviceSocket = connect({ host: hostname, port: servicePort, noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, serviceSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const proxyUrl = new URL(serviceUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;

  return {
    url: proxyUrl.href,
    /** Closes every connection and refuses new ones. Also call it at the end of the test. */
    async disconnect() {
      clientSockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
    async reconnect() {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}

import { networkInterfaces } from 'node:os';

export const ALL_INTERFACES_HOST = '0.0.0.0';

export function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

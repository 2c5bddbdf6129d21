import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BYTES = 8;

/** Returns the client's IPv4 address or IPv6 /64 prefix: one subscriber has that whole network. */
export function getClientNetwork({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

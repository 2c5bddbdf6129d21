import { networkInterfaces } from 'node:os';
import { DEFAULT_INBOUND_SMTP_PORT } from '@inventory/server/config/config';
import { DEMO_PASSWORD } from './demo/demoAccount';
import type { DevServer } from './devServer';

const ALL_INTERFACES_HOST = '0.0.0.0';

function findNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export function formatStartupMessage(
  { apiUrl, httpPort, smtpPort, demoAccount, dependencies }: DevServer,
  previewPort: string,
): string {
  const phoneApiUrl = `http://${findNetworkAddress() ?? '<this computer>'}:${String(httpPort)}`;
  const phoneInstruction =
    dependencies.config.httpHost === ALL_INTERFACES_HOST
      ? 'For a phone on the same network, run:'
      : `For a phone on the same network, restart with HTTP_HOST=${ALL_INTERFACES_HOST} and run:`;
  const smtpPortAssignment =
    smtpPort === DEFAULT_INBOUND_SMTP_PORT ? '' : `INBOUND_SMTP_PORT=${String(smtpPort)} `;
  return `
  App preview         http://localhost:${previewPort}
  API                 ${apiUrl}
  Demo sign-in        ${demoAccount.email} / ${DEMO_PASSWORD}
  Forwarding address  ${demoAccount.forwardingAddress}

  To forward a sample order, or your own .eml files, over SMTP:
    ${smtpPortAssignment}npm run send-email -- ${demoAccount.forwardingAddress}    # FILE.eml...

  ${phoneInstruction}
    EXPO_PUBLIC_API_URL=${phoneApiUrl} npm run ios    # or android

  Sign-in codes are printed here. Press Ctrl-C to stop.
`;
}

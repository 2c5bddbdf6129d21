import { DEFAULT_INBOUND_SMTP_PORT } from '@inventory/server/config/config';
import { DEMO_PASSWORD } from './demo/demoAccount';
import type { DevServer } from './devServer';
import { ALL_INTERFACES_HOST, findNetworkAddress } from './networkAddress';

export function formatStartupMessage(
  { apiUrl, googleUrl, httpPort, smtpPort, demoAccount, dependencies }: DevServer,
  previewUrl: string,
): string {
  const phoneApiUrl = `http://${findNetworkAddress() ?? '<this computer>'}:${String(httpPort)}`;
  const phoneInstruction =
    dependencies.config.httpHost === ALL_INTERFACES_HOST
      ? 'For a phone on the same network, run:'
      : `For a phone on the same network, restart with HTTP_HOST=${ALL_INTERFACES_HOST} and run:`;
  const smtpPortAssignment =
    smtpPort === DEFAULT_INBOUND_SMTP_PORT ? '' : `INBOUND_SMTP_PORT=${String(smtpPort)} `;
  return `
  App preview         ${previewUrl}
  API                 ${apiUrl}
  Demo sign-in        ${demoAccount.email} / ${DEMO_PASSWORD}
  Forwarding address  ${demoAccount.forwardingAddress}
  Fake Gmail mailbox  ${googleUrl}/mailbox

  To forward a sample order, or your own .eml files, over SMTP:
    ${smtpPortAssignment}npm run send-email -- ${demoAccount.forwardingAddress}    # FILE.eml...

  ${phoneInstruction}
    EXPO_PUBLIC_API_URL=${phoneApiUrl} npm run ios    # or android

  Sign-in codes are printed here. Press Ctrl-C to stop.
`;
}

import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { InboundSmtpConfig } from '../config/config';
import { ConfigError } from '../config/environment';
import { acceptMessage, acceptRecipient, type ForwardingDependencies } from './forwardingService';
import { createMessageReader, MAX_MESSAGE_BYTES } from './messageReader';
import { SmtpError } from './smtpError';

const MAX_CLIENT_COUNT = 100;
const MAX_RECIPIENT_COUNT = 10;
const CLOSE_TIMEOUT_MS = 5000;

type SmtpReceiver = {
  port: number;
  /** Stops accepting connections, and ends the open ones after CLOSE_TIMEOUT_MS. */
  close: () => Promise<void>;
};

/** Without a configured certificate, smtp-server would offer one whose private key is public. */
async function loadTlsOptions({
  certificateFile,
  keyFile,
}: InboundSmtpConfig): Promise<SMTPServerOptions> {
  if (certificateFile === undefined && keyFile === undefined) {
    return { disabledCommands: ['AUTH', 'STARTTLS'] };
  }
  if (certificateFile === undefined || keyFile === undefined) {
    throw new ConfigError('Set both INBOUND_SMTP_CERTIFICATE_FILE and INBOUND_SMTP_KEY_FILE');
  }
  const [cert, key] = await Promise.all([readFile(certificateFile), readFile(keyFile)]);
  return { disabledCommands: ['AUTH'], cert, key };
}

function createCommandHandlers(dependencies: ForwardingDependencies): SMTPServerOptions {
  const readMessage = createMessageReader(dependencies.cipher);

  /** smtp-server would send any other error's text to the client, at times with a permanent code. */
  function convertToSmtpError(error: unknown): SmtpError {
    if (error instanceof SmtpError) {
      return error;
    }
    dependencies.logger.error({ error }, 'SMTP command failed');
    return new SmtpError('unavailable');
  }

  function sendReply(command: Promise<void>, callback: (error?: SmtpError) => void): void {
    command.then(
      () => callback(),
      (error: unknown) => callback(convertToSmtpError(error)),
    );
  }

  return {
    onRcptTo({ address }, _session, callback) {
      sendReply(acceptRecipient(dependencies, address), callback);
    },
    onData(stream, { envelope }, callback) {
      // The To header of an automatic forward is the user's own mailbox, so the envelope decides.
      const addresses = envelope.rcptTo.map(({ address }) => address);
      sendReply(
        readMessage(stream, (encryptedBody) =>
          acceptMessage(dependencies, addresses, encryptedBody),
        ),
        callback,
      );
    },
  };
}

export async function startSmtpReceiver(
  dependencies: ForwardingDependencies,
): Promise<SmtpReceiver> {
  const { config, logger } = dependencies;
  const smtpServer = new SMTPServer({
    name: config.forwardingDomain,
    size: MAX_MESSAGE_BYTES,
    maxClients: MAX_CLIENT_COUNT,
    maxRecipients: MAX_RECIPIENT_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    disableReverseLookup: true,
    ...(await loadTlsOptions(config.inboundSmtp)),
    ...createCommandHandlers(dependencies),
  });
  smtpServer.on('error', (error) => logger.info({ error }, 'SMTP connection failed'));

  const { host, port } = config.inboundSmtp;
  await once(smtpServer.listen(port, host), 'listening').catch((error: unknown) => {
    throw new ConfigError(
      `Cannot listen on INBOUND_SMTP_HOST and INBOUND_SMTP_PORT (${String(error)})`,
    );
  });
  return {
    port: (smtpServer.server.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

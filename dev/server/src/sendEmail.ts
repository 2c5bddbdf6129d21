import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sendRawMessage } from '@inventory/fakes/sendRawMessage';
import { DEFAULT_INBOUND_SMTP_PORT } from '@inventory/server/config/config';

const SAMPLE_PATH = fileURLToPath(new URL('../samples/order.eml', import.meta.url));

const [address, ...filePaths] = process.argv.slice(2);
if (!address?.includes('@')) {
  console.error('Usage: npm run send-email -- ADDRESS [FILE.eml...]');
  process.exit(2);
}

const smtpPort = Number(process.env.INBOUND_SMTP_PORT ?? DEFAULT_INBOUND_SMTP_PORT);
for (const filePath of filePaths.length > 0 ? filePaths : [SAMPLE_PATH]) {
  try {
    // npm passes the caller's directory as INIT_CWD.
    const rawMessage = await readFile(resolve(process.env.INIT_CWD ?? '.', filePath));
    await sendRawMessage(smtpPort, address, rawMessage);
    console.log(`Sent ${filePath} to ${address}`);
  } catch (error) {
    const { message, syscall } = error as NodeJS.ErrnoException;
    const hint = syscall === 'connect' ? '. Start `npm run dev`, or set INBOUND_SMTP_PORT.' : '';
    console.error(`Cannot send ${filePath}: ${message}${hint}`);
    process.exitCode = 1;
  }
}

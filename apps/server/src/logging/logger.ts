import { pino, type DestinationStream, type Logger } from 'pino';
import { serializeError } from './serializeError';

export type { Logger };

/** Log an error under the key `error`, so that `serializeError` removes user content from it. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}

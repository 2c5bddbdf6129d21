import { isNativeError } from 'node:util/types';
import pg from 'pg';

type SerializedError = {
  type: string;
  message?: string;
  code?: unknown;
  constraint?: string;
  stack?: string;
  cause?: SerializedError;
};

/** PostgreSQL, joi and JSON.parse quote the rejected value in their messages. */
function canMessageQuoteInput(error: Error): boolean {
  return (
    error instanceof pg.DatabaseError || ['ValidationError', 'SyntaxError'].includes(error.name)
  );
}

function getStackFrames({ stack, message }: Error): string | undefined {
  return stack
    ?.replace(message, '')
    .match(/^ +at .+$/gm)
    ?.join('\n');
}

/** Copies a fixed set of properties, because libraries attach rows, requests and tokens to errors. */
export function serializeError(error: unknown): SerializedError {
  if (!isNativeError(error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    message: canMessageQuoteInput(error) ? undefined : error.message,
    code: 'code' in error ? error.code : undefined,
    constraint: error instanceof pg.DatabaseError ? error.constraint : undefined,
    stack: getStackFrames(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

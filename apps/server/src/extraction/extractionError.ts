export type ExtractionErrorCode = 'timeout' | 'unreadable';

/**
 * A failure to read one input. The message never quotes the input, and there is no `cause`,
 * because a library's error can contain email content.
 */
export class ExtractionError extends Error {
  override readonly name = 'ExtractionError';
  readonly code: ExtractionErrorCode;

  constructor(code: ExtractionErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export type ExtractionErrorCode = 'timeout' | 'unreadable';

/**
 * A failure caused by the input, so a retry fails again. The message never quotes the input, and
 * there is no `cause`, because a library's error can contain email content.
 */
export class ExtractionError extends Error {
  override readonly name = 'ExtractionError';
  readonly code: ExtractionErrorCode;

  constructor(code: ExtractionErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

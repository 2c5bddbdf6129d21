import type { ApiErrorBody, ApiErrorCode } from '@inventory/core';

type ApiErrorDetails = Omit<ApiErrorBody['error'], 'code' | 'message'>;

/** A failure that the client is told about. `code` selects the HTTP status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

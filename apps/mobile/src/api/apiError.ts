import type { ApiErrorCode } from '@inventory/core';

/** The server's codes, and two for a request that received no response. */
export type ApiFailureCode = ApiErrorCode | 'network_error' | 'timeout';

type ApiFailure = {
  code: ApiFailureCode;
  message: string;
  field?: string;
  retryAfterSeconds?: number;
};

const RETRYABLE_CODES: readonly ApiFailureCode[] = [
  'network_error',
  'timeout',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

const UNREACHABLE_CODES: readonly ApiFailureCode[] = [
  'network_error',
  'timeout',
  'service_unavailable',
];

/** A failed request. `message` is for developers; `getApiErrorMessage` returns the user's text. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiFailureCode;
  readonly field: string | null;
  readonly retryAfterSeconds: number | null;
  /** True when the same request can succeed later. */
  readonly isRetryable: boolean;

  constructor({ code, message, field, retryAfterSeconds }: ApiFailure, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.field = field ?? null;
    this.retryAfterSeconds = retryAfterSeconds ?? null;
    this.isRetryable = RETRYABLE_CODES.includes(code);
  }
}

export function hasApiErrorCode(error: unknown, ...codes: readonly ApiFailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true when `error` means that the phone is offline or the server is down. */
export function isUnreachableError(error: unknown): boolean {
  return hasApiErrorCode(error, ...UNREACHABLE_CODES);
}

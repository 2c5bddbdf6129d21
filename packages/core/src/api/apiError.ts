export const HTTP_STATUS_BY_API_ERROR_CODE = {
  invalid_request: 400,
  /** The session token is missing, revoked or expired. The app retains its unsent changes. */
  invalid_session: 401,
  /** The session belonged to a deleted account. The app clears that user's data. */
  account_deleted: 401,
  wrong_credentials: 403,
  wrong_code: 403,
  expired_code: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  image_too_large: 413,
  storage_limit_exceeded: 413,
  too_many_rows: 413,
  archive_too_large: 413,
  unsupported_file_type: 415,
  unsupported_encoding: 415,
  unreadable_file: 422,
  no_items_in_file: 422,
  only_refunds_in_file: 422,
  gmail_authorization_failed: 422,
  gmail_scope_missing: 422,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  gmail_unavailable: 501,
  service_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_API_ERROR_CODE;

/** The body of every response with a status of 400 or above. `message` is for developers. */
export type ApiErrorBody = {
  error: { code: ApiErrorCode; message: string; field?: string; retryAfterSeconds?: number };
};

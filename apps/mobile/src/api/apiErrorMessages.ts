import { MAX_EXPANDED_MEGABYTES, MAX_IMPORT_ROWS } from '@inventory/core';
import { ApiError, type ApiFailureCode } from './apiError';

const SECONDS_PER_MINUTE = 60;
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

const USER_MESSAGE_BY_FAILURE_CODE: Record<ApiFailureCode, string> = {
  network_error: 'Needs connection. Check that you’re online and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  invalid_request: 'Some of those details weren’t accepted. Check them and try again.',
  invalid_session: 'You were signed out. Sign in again to continue.',
  account_deleted: 'This account was deleted.',
  wrong_credentials: 'That email and password don’t match.',
  wrong_code: 'That code isn’t right. Check the email and try again.',
  expired_code: 'That code has expired. Send a new one.',
  not_found: 'We couldn’t find that. It may have been deleted.',
  conflict: 'That was changed somewhere else. Check it and try again.',
  payload_too_large: 'That file is too large. Choose a smaller one.',
  image_too_large: 'That photo has too many pixels. Choose a smaller one.',
  storage_limit_exceeded: 'Your storage is full. Remove some photos or receipts first.',
  unsupported_file_type: 'We can’t use that kind of file. Choose another one.',
  unreadable_file: 'We couldn’t read that file. It may be damaged.',
  too_many_rows: `That file has more than ${MAX_IMPORT_ROWS.toLocaleString('en-US')} rows. Split it and import each part.`,
  archive_too_large: `That file unpacks to more than ${MAX_EXPANDED_MEGABYTES} MB. Split it and import each part.`,
  unsupported_encoding:
    'Accents and symbols in that file would come out wrong. Save it as “CSV UTF-8” or as an Excel workbook, then try again.',
  no_items_in_file: 'That file lists no items. Choose one with a row for each thing you bought.',
  only_refunds_in_file:
    'That file lists refunds, not purchases. Choose your order history instead.',
  gmail_authorization_failed: 'Google didn’t confirm the connection. Try again.',
  gmail_scope_missing: 'We need permission to read your email. Try again and tick that box.',
  gmail_unavailable: 'Gmail isn’t available here. Use your forwarding address instead.',
  too_many_attempts: 'Too many attempts.',
  rate_limited: 'Too many requests.',
  internal_error: 'Something went wrong on our side. Try again.',
  service_unavailable: 'We can’t reach the server right now. Try again in a moment.',
};

function formatRetryAdvice(retryAfterSeconds: number | null): string {
  if (retryAfterSeconds === null) {
    return 'Try again later.';
  }
  const minuteCount = Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE);
  return minuteCount > 1 ? `Try again in ${minuteCount} minutes.` : 'Try again in a minute.';
}

/** Returns the user's text for anything that a request can throw. */
export function getApiErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return UNEXPECTED_ERROR_MESSAGE;
  }
  const message = USER_MESSAGE_BY_FAILURE_CODE[error.code];
  const isLimitError = error.code === 'too_many_attempts' || error.code === 'rate_limited';
  return isLimitError ? `${message} ${formatRetryAdvice(error.retryAfterSeconds)}` : message;
}

import { isNativeError } from 'node:util/types';
import { HTTP_STATUS_BY_API_ERROR_CODE, ValidationError, type ApiErrorBody } from '@inventory/core';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseOutageError } from '../database/databaseErrors';
import type { Logger } from '../logging/logger';
import { ApiError } from './apiError';

const { internal_error: MIN_SERVER_ERROR_STATUS, payload_too_large: PAYLOAD_TOO_LARGE_STATUS } =
  HTTP_STATUS_BY_API_ERROR_CODE;

/** Express and its body parsers report a malformed request as an error with a `status`. */
function isMalformedRequestError(error: unknown): error is Error & { status: number } {
  return (
    isNativeError(error) &&
    ('expose' in error || error.name === 'URIError') &&
    'status' in error &&
    Number(error.status) < MIN_SERVER_ERROR_STATUS
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ValidationError) {
    return new ApiError('invalid_request', error.message, { field: error.field ?? undefined });
  }
  if (isMalformedRequestError(error)) {
    const isTooLarge = error.status === PAYLOAD_TOO_LARGE_STATUS;
    return new ApiError(isTooLarge ? 'payload_too_large' : 'invalid_request', error.message);
  }
  if (isDatabaseOutageError(error)) {
    return new ApiError('service_unavailable', 'A required service is unavailable');
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const apiError = convertToApiError(error);
    const { code, message, details } = apiError;
    const status = HTTP_STATUS_BY_API_ERROR_CODE[code];
    if (status >= MIN_SERVER_ERROR_STATUS) {
      logger.error({ error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) {
      // Express closes the connection, so that the client does not accept a truncated body.
      next(apiError);
      return;
    }
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    const body: ApiErrorBody = { error: { code, message, ...details } };
    response.status(status).type('json').json(body);
  };
}

import { ApiError } from '../http/apiError';
import { ExtractionError } from './extractionError';

/** Rethrows an ExtractionError as `unreadable_file`, and any other error unchanged. */
export function throwApiError(error: unknown): never {
  throw error instanceof ExtractionError ? new ApiError('unreadable_file', error.message) : error;
}

import { isNativeError } from 'node:util/types';
import pg from 'pg';

// Data exception, integrity constraint violation and program limit exceeded.
const INVALID_DATA_SQLSTATE_PATTERN = /^(22|23|54)/;
// Connection exception, insufficient resources and operator intervention.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;
const NETWORK_ERROR_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The errors that pg itself creates have no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .+ is not queryable)/;

/** Returns true if PostgreSQL refused the values of a statement, so that a retry cannot succeed. */
export function isInvalidDataError(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && INVALID_DATA_SQLSTATE_PATTERN.test(error.code ?? '');
}

/** Returns true if PostgreSQL was unreachable or overloaded, so that a retry can succeed. */
export function isDatabaseOutageError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (!isNativeError(error)) {
    return false;
  }
  return 'code' in error
    ? NETWORK_ERROR_CODE_PATTERN.test(String(error.code))
    : DRIVER_MESSAGE_PATTERN.test(error.message);
}

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded'];
const ACCESS_DENIED_REASONS = ['invalid_grant', 'insufficientPermissions', 'domainPolicy'];
const RETRY_TIME_PATTERN = /Retry after (\S+Z)/;
const OK_STATUS = 200;
const UNAUTHORIZED_STATUS = 401;
const TOO_MANY_REQUESTS_STATUS = 429;

type GoogleErrorKind =
  /** Only a new authorization can restore access. */
  | 'access_denied'
  | 'invalid_token'
  | 'rate_limited'
  | 'not_found'
  | 'response_too_large'
  | 'unavailable';

type GmailErrorBody = { message?: string; errors?: { reason?: string }[] };

/** The properties of a GaxiosError. An OAuth endpoint's `error` is a string. */
type RequestFailure = {
  code?: string | number;
  status?: number;
  cause?: { type?: string };
  response?: { data?: { error?: string | GmailErrorBody } };
};

function readErrorBody({ code, response }: RequestFailure): { reason: string; message?: string } {
  const body = response?.data?.error;
  if (typeof body === 'string') {
    return { reason: body };
  }
  return { reason: body?.errors?.[0]?.reason ?? String(code), message: body?.message };
}

/** Status 403 can be a rate limit or a refusal, so `reason` decides. */
function classifyFailure({ status, cause }: RequestFailure, reason: string): GoogleErrorKind {
  if (RATE_LIMIT_REASONS.includes(reason) || status === TOO_MANY_REQUESTS_STATUS) {
    return 'rate_limited';
  }
  if (ACCESS_DENIED_REASONS.includes(reason)) {
    return 'access_denied';
  }
  if (reason === 'invalid_token' || status === UNAUTHORIZED_STATUS) {
    return 'invalid_token';
  }
  // gaxios rejects a body over maxContentLength as it streams, or by its Content-Length with status 200.
  if (cause?.type === 'max-size' || status === OK_STATUS) {
    return 'response_too_large';
  }
  return reason === 'notFound' ? 'not_found' : 'unavailable';
}

/** Retains only the status and the reason, because the library's error contains the tokens. */
export class GoogleError extends Error {
  override readonly name = 'GoogleError';
  readonly kind: GoogleErrorKind;
  /** Undefined when there was no response. */
  readonly status: number | undefined;
  /** The epoch milliseconds before which Google refuses a retry, or 0 if it names no time. */
  readonly retryTimeMs: number;

  constructor(libraryError: unknown) {
    const failure = libraryError as RequestFailure;
    const { reason, message } = readErrorBody(failure);
    super(`Google request failed: status=${String(failure.status)}, reason=${reason}`);
    this.kind = classifyFailure(failure, reason);
    this.status = failure.status;
    this.retryTimeMs = Date.parse(message?.match(RETRY_TIME_PATTERN)?.[1] ?? '') || 0;
  }
}

export function throwGoogleError(libraryError: unknown): never {
  throw new GoogleError(libraryError);
}

export function hasGoogleErrorKind(error: unknown, kind: GoogleErrorKind): boolean {
  return error instanceof GoogleError && error.kind === kind;
}

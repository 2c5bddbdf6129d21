import { ApiError } from '../http/apiError';

/** The user was deleted after the request or job that refers to it had started. */
export class AccountDeletedError extends ApiError {
  constructor(userId: string) {
    super('account_deleted', `User not found: userId=${userId}`);
  }
}

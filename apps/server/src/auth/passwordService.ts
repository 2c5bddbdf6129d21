import type { PasswordSignInRequest, SetPasswordRequest, SignInResponse } from '@inventory/core';
import { loadAccount, type AccountDependencies } from '../accounts/accountService';
import { findUserByEmail, getUser, updateUser, type User } from '../accounts/userRepository';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { runUserTransaction, type UserTransaction } from '../sync/userTransaction';
import { hashPassword, verifyPassword } from './passwordHash';
import { deleteOtherSessions, type SessionKey } from './sessionRepository';
import { createSession } from './sessionService';

type PasswordDependencies = AccountDependencies & Pick<Dependencies, 'clock' | 'rateLimiter'>;

/** Counts the attempt before the comparison, so that parallel guesses cannot exceed the limit. */
async function verifyCredentials(
  { database, rateLimiter }: PasswordDependencies,
  { email, password }: PasswordSignInRequest,
): Promise<User> {
  await rateLimiter.consumePoint('wrongPasswordsPerEmail', email, 'too_many_attempts');
  const user = await findUserByEmail(database, email);
  const isCorrect = await verifyPassword(password, user?.passwordHash ?? null);
  if (!user || !isCorrect) {
    throw new ApiError('wrong_credentials', 'The email address or the password is wrong');
  }
  await rateLimiter.refundPoint('wrongPasswordsPerEmail', email);
  return user;
}

/** A reset that commits while the old password is being verified must still revoke it. */
function validatePasswordUnchanged({ user }: UserTransaction, verifiedUser: User): void {
  if (user.passwordHash !== verifiedUser.passwordHash) {
    throw new ApiError('wrong_credentials', 'The password changed during the request');
  }
}

export async function signInWithPassword(
  dependencies: PasswordDependencies,
  request: PasswordSignInRequest,
): Promise<SignInResponse> {
  const { database, clock } = dependencies;
  const user = await verifyCredentials(dependencies, request);
  const { token } = await runUserTransaction(database, user.id, (transaction) => {
    validatePasswordUnchanged(transaction, user);
    return createSession(transaction.database, user.id, clock.getNow());
  });
  return { token, account: await loadAccount(dependencies, user.id) };
}

/** Revokes every session of the user except `session`. */
export async function setPassword(
  dependencies: PasswordDependencies,
  session: SessionKey,
  { currentPassword, newPassword }: SetPasswordRequest,
): Promise<void> {
  const { database } = dependencies;
  const user = await getUser(database, session.userId);
  if (user.passwordHash !== null) {
    if (currentPassword === undefined) {
      throw new ApiError('invalid_request', 'currentPassword is required', {
        field: 'currentPassword',
      });
    }
    await verifyCredentials(dependencies, { email: user.email, password: currentPassword });
  }
  const passwordHash = await hashPassword(newPassword);
  await runUserTransaction(database, user.id, async (transaction) => {
    validatePasswordUnchanged(transaction, user);
    await updateUser(transaction, { passwordHash });
    await deleteOtherSessions(transaction.database, session);
  });
}

import type { CodePurpose, CodeSignInRequest, SignInResponse } from '@inventory/core';
import { loadAccount, type AccountDependencies } from '../accounts/accountService';
import { generateForwardingAlias } from '../accounts/forwardingAlias';
import { findOrInsertUser, updateUser } from '../accounts/userRepository';
import { ApiError } from '../http/apiError';
import { runUserTransaction } from '../sync/userTransaction';
import { deleteChallenge } from './challengeRepository';
import { verifyCode, type ChallengeDependencies } from './challengeService';
import { hashPassword } from './passwordHash';
import { deleteOtherSessions } from './sessionRepository';
import { createSession } from './sessionService';

/** The email told the user what the code is for, so a sign-in code must not set a password. */
function validatePasswordPresence(purpose: CodePurpose, newPassword: string | undefined): void {
  const isRequired = purpose !== 'sign_in';
  if (isRequired !== (newPassword !== undefined)) {
    const message = `newPassword is ${isRequired ? 'required' : 'not allowed'}: purpose=${purpose}`;
    throw new ApiError('invalid_request', message, { field: 'newPassword' });
  }
}

/** Creates the account if there is none. A new password revokes every other session. */
export async function signInWithCode(
  dependencies: ChallengeDependencies & AccountDependencies,
  request: CodeSignInRequest,
): Promise<SignInResponse> {
  const { database, clock } = dependencies;
  const { challengeId, newPassword, homeCurrency, timeZone } = request;
  const { email, purpose } = await verifyCode(dependencies, request);
  validatePasswordPresence(purpose, newPassword);
  const passwordHash = newPassword === undefined ? null : await hashPassword(newPassword);

  const userId = await findOrInsertUser(database, {
    email,
    homeCurrency,
    timeZone,
    forwardingAlias: generateForwardingAlias(),
    createdAt: clock.getNow().toISOString(),
  });
  const token = await runUserTransaction(database, userId, async (transaction) => {
    if (!(await deleteChallenge(transaction.database, challengeId))) {
      throw new ApiError('expired_code', 'The challenge was used by another request');
    }
    const session = await createSession(transaction.database, userId, clock.getNow());
    if (passwordHash !== null) {
      await updateUser(transaction, { passwordHash });
      await deleteOtherSessions(transaction.database, session);
    }
    return session.token;
  });
  return { token, account: await loadAccount(dependencies, userId) };
}

import { randomInt, randomUUID } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CodeSignInRequest,
  type SendCodeRequest,
  type SendCodeResponse,
} from '@inventory/core';
import type { Cipher } from '../crypto/cipher';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { countChallengeAttempt, insertChallenge, type Challenge } from './challengeRepository';
import { createCodeMail } from './codeMail';

const MAX_ATTEMPTS_PER_CHALLENGE = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;

export type ChallengeDependencies = Pick<
  Dependencies,
  'database' | 'cipher' | 'clock' | 'mailer' | 'rateLimiter'
>;

function hashCode(cipher: Cipher, challengeId: string, code: string): string {
  return cipher.calculateHmac(`${challengeId}:${code}`);
}

/** Never reads `users`, so neither the response nor its timing can reveal an account. */
export async function sendCode(
  { database, cipher, clock, mailer, rateLimiter }: ChallengeDependencies,
  request: SendCodeRequest,
): Promise<SendCodeResponse> {
  await rateLimiter.consumePoint('codesPerEmail', request.email);
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await insertChallenge(database, {
    ...request,
    id: challengeId,
    codeHash: hashCode(cipher, challengeId, code),
    expiresAt: new Date(clock.getNow().getTime() + CODE_LIFETIME_MS).toISOString(),
  });
  await mailer.sendMail(createCodeMail(request, code));
  return { challengeId };
}

/** Both limits count an attempt before the comparison, so that parallel guesses cannot exceed them. */
export async function verifyCode(
  { database, cipher, clock, rateLimiter }: ChallengeDependencies,
  { challengeId, code }: CodeSignInRequest,
): Promise<Challenge> {
  const challenge = await countChallengeAttempt(
    database,
    challengeId,
    clock.getNow().toISOString(),
  );
  if (!challenge) {
    throw new ApiError('expired_code', 'The challenge is unknown, used or expired');
  }
  if (challenge.attemptCount > MAX_ATTEMPTS_PER_CHALLENGE) {
    throw new ApiError(
      'too_many_attempts',
      `Expected at most ${MAX_ATTEMPTS_PER_CHALLENGE} attempts per challenge`,
    );
  }
  await rateLimiter.consumePoint('wrongCodesPerEmail', challenge.email, 'too_many_attempts');
  if (hashCode(cipher, challengeId, code) !== challenge.codeHash) {
    throw new ApiError('wrong_code', 'The code does not match the challenge', { field: 'code' });
  }
  await rateLimiter.refundPoint('wrongCodesPerEmail', challenge.email);
  return challenge;
}

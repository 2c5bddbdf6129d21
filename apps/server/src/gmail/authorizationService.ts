import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { GmailConnectionRequest, GmailImportPeriod } from '@inventory/core';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import {
  claimAuthorization,
  findAuthorizationStatus,
  setAuthorizationStatus,
  upsertAuthorization,
  type Authorization,
  type AuthorizationKey,
} from './authorizationRepository';
import { connectMailbox } from './connectionService';
import { createGmailClient } from './google/gmailClient';
import { GoogleError } from './google/googleError';
import { createAuthorizationUrl, exchangeCode, hasGmailScope } from './google/oauthClient';
import type { Grant } from './grant';

const AUTHORIZATION_LIFETIME_MS = 30 * 60_000;
const RANDOM_BYTE_COUNT = 32;
const COMPLETION_POLL_INTERVAL_MS = 200;
const MAX_COMPLETION_POLL_COUNT = 75;
const BAD_REQUEST_STATUS = 400;

/** Returns the URL of Google's consent page. */
export async function startAuthorization(
  dependencies: Dependencies,
  userId: string,
  importPeriod: GmailImportPeriod,
): Promise<string> {
  const { database, cipher, clock } = dependencies;
  const state = randomBytes(RANDOM_BYTE_COUNT).toString('base64url');
  const codeVerifier = randomBytes(RANDOM_BYTE_COUNT).toString('base64url');
  const authorizationUrl = createAuthorizationUrl(dependencies, { state, codeVerifier });
  await upsertAuthorization(database, {
    userId,
    stateHash: cipher.calculateHmac(state),
    encryptedCodeVerifier: cipher.encrypt(Buffer.from(codeVerifier)),
    importPeriod,
    status: 'pending',
    expiresAt: new Date(clock.getNow().getTime() + AUTHORIZATION_LIFETIME_MS).toISOString(),
  });
  return authorizationUrl;
}

async function requestGrant(
  dependencies: Dependencies,
  { encryptedCodeVerifier }: Authorization,
  code: string,
): Promise<Grant> {
  const codeVerifier = dependencies.cipher.decrypt(encryptedCodeVerifier).toString();
  const tokens = await exchangeCode(dependencies, { code, codeVerifier });
  if (!hasGmailScope(tokens)) {
    throw new ApiError('gmail_scope_missing', 'The token response lacks the gmail.readonly scope');
  }
  if (!tokens.refresh_token) {
    throw new ApiError('gmail_authorization_failed', 'The token response has no refresh_token');
  }
  const { emailAddress } = await createGmailClient(dependencies, tokens).getProfile();
  return { mailboxAddress: emailAddress.toLowerCase(), tokens };
}

function convertToApiError({ kind, status, message }: GoogleError): ApiError {
  // Google answers 400 for an account that has no Gmail mailbox.
  const isRefusal = kind === 'access_denied' || status === BAD_REQUEST_STATUS;
  return new ApiError(isRefusal ? 'gmail_authorization_failed' : 'service_unavailable', message);
}

/** Resolves when another request has completed the authorization, and rejects otherwise. */
async function waitForCompletion({ database }: Dependencies, key: AuthorizationKey): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_COMPLETION_POLL_COUNT; pollCount += 1) {
    const status = await findAuthorizationStatus(database, key);
    if (status === 'completed') {
      return;
    }
    if (status !== 'exchanging') {
      break;
    }
    await setTimeout(COMPLETION_POLL_INTERVAL_MS);
  }
  throw new ApiError(
    'gmail_authorization_failed',
    `state is unknown, has expired or has failed: userId=${key.userId}`,
  );
}

/** Connects the mailbox if `userId` started the authorization. A repeated call changes nothing. */
export async function completeAuthorization(
  dependencies: Dependencies,
  userId: string,
  { code, state }: GmailConnectionRequest,
): Promise<void> {
  const { database, cipher, clock } = dependencies;
  const key = { userId, stateHash: cipher.calculateHmac(state) };
  const authorization = await claimAuthorization(database, key, clock.getNow().toISOString());
  if (!authorization) {
    await waitForCompletion(dependencies, key);
    return;
  }
  try {
    const grant = await requestGrant(dependencies, authorization, code);
    await connectMailbox(dependencies, authorization, grant);
  } catch (error) {
    await setAuthorizationStatus(database, key, 'failed');
    throw error instanceof GoogleError ? convertToApiError(error) : error;
  }
  await setAuthorizationStatus(database, key, 'completed');
}

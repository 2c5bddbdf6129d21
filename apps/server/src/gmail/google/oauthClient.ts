import { createHash } from 'node:crypto';
import { auth } from '@googleapis/gmail';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import type { GmailConfig } from '../gmailConfig';
import { GoogleError, throwGoogleError } from './googleError';

const GMAIL_SCOPE = 'https://www.googleapis.com/auth/gmail.readonly';
const TIMEOUT_MS = 10_000;

export type GoogleDependencies = Pick<Dependencies, 'config' | 'googleEndpoints'>;

type OAuthClient = InstanceType<typeof auth.OAuth2>;

export type GoogleTokens = OAuthClient['credentials'];

/** Throws `gmail_unavailable` when the server has no Google credentials. */
export function getGmailConfig({ config }: Pick<Dependencies, 'config'>): GmailConfig {
  if (!config.gmail) {
    throw new ApiError('gmail_unavailable', 'GOOGLE_CLIENT_ID is not set');
  }
  return config.gmail;
}

export function createOAuthClient(dependencies: GoogleDependencies): OAuthClient {
  const { clientId, clientSecret, redirectUri } = getGmailConfig(dependencies);
  const { authorizationUrl, tokenUrl, revocationUrl } = dependencies.googleEndpoints;
  return new auth.OAuth2({
    clientId,
    clientSecret,
    redirectUri,
    endpoints: {
      oauth2AuthBaseUrl: authorizationUrl,
      oauth2TokenUrl: tokenUrl,
      oauth2RevokeUrl: revocationUrl,
    },
    transporterOptions: { timeout: TIMEOUT_MS },
  });
}

export function createAuthorizationUrl(
  dependencies: GoogleDependencies,
  { state, codeVerifier }: { state: string; codeVerifier: string },
): string {
  const url = createOAuthClient(dependencies).generateAuthUrl({
    scope: GMAIL_SCOPE,
    access_type: 'offline',
    // Without it, only a mailbox's first authorization returns a refresh token.
    prompt: 'consent',
    state,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  // The option for this parameter requires an enum that the package does not export.
  return `${url}&code_challenge_method=S256`;
}

export async function exchangeCode(
  dependencies: GoogleDependencies,
  request: { code: string; codeVerifier: string },
): Promise<GoogleTokens> {
  const response = await createOAuthClient(dependencies).getToken(request).catch(throwGoogleError);
  return response.tokens;
}

export function hasGmailScope({ scope = '' }: GoogleTokens): boolean {
  return scope.split(' ').includes(GMAIL_SCOPE);
}

/** Ends every token of the same Google account. An already invalid token counts as revoked. */
export async function revokeTokens(
  dependencies: GoogleDependencies,
  tokens: GoogleTokens,
): Promise<void> {
  const client = createOAuthClient(dependencies);
  try {
    await client.revokeToken(String(tokens.refresh_token));
  } catch (libraryError) {
    const error = new GoogleError(libraryError);
    if (error.kind !== 'invalid_token') {
      throw error;
    }
  }
}

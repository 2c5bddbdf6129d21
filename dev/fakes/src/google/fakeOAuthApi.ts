import { createHash, randomUUID } from 'node:crypto';
import { Router, urlencoded } from 'express';
import type { FakeMailbox } from './fakeMailbox';
import { renderPage } from './htmlPage';

export const FAKE_CLIENT_ID = 'fake-client-id';
export const FAKE_CLIENT_SECRET = 'fake-client-secret';

const ACCESS_TOKEN_LIFETIME_SECONDS = 3599;

type FormValues = Partial<Record<string, string>>;

/** What an authorization code stands for. `query` is that of the authorization URL. */
type Consent = { mailbox: FakeMailbox; scope: string; query: FormValues };

function renderConsentPage(mailboxes: readonly FakeMailbox[]): string {
  const accountOptions = mailboxes.map(
    ({ address }) =>
      `<label><input type="radio" name="address" value="${address}" checked>${address}</label>`,
  );
  return renderPage(
    'Purchase Inventory wants access to your mailbox',
    `<form method="post">
      <small>Account</small>
      ${accountOptions.join('')}
      <small>Permission</small>
      <label><input type="checkbox" name="isScopeGranted" checked>Read your email messages</label>
      <footer>
        <button name="decision" value="deny">Cancel</button>
        <button name="decision" value="allow">Allow</button>
      </footer>
    </form>`,
  );
}

function issueToken(tokens: Set<string>): string {
  const token = randomUUID();
  tokens.add(token);
  return token;
}

function issueAccessToken({ accessTokens }: FakeMailbox): object {
  return {
    access_token: issueToken(accessTokens),
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    token_type: 'Bearer',
  };
}

function isValidExchange({ query }: Consent, form: FormValues): boolean {
  const codeVerifier = form.code_verifier ?? '';
  const expectedChallenge =
    query.code_challenge_method === 'S256'
      ? createHash('sha256').update(codeVerifier).digest('base64url')
      : codeVerifier;
  return query.code_challenge === expectedChallenge && query.redirect_uri === form.redirect_uri;
}

export function createFakeOAuthApi(mailboxes: readonly FakeMailbox[]): Router {
  const consentByCode = new Map<string, Consent>();

  function findTokenOwner(refreshToken = ''): FakeMailbox | undefined {
    return mailboxes.find(({ refreshTokens }) => refreshTokens.has(refreshToken));
  }

  /** Returns the parameters of the redirect that follows the consent page. */
  function recordDecision(query: FormValues, form: FormValues): Record<string, string> {
    const mailbox = mailboxes.find(({ address }) => address === form.address);
    if (!mailbox || form.decision !== 'allow') {
      return { error: 'access_denied' };
    }
    const code = `4/${randomUUID()}`;
    const scope = form.isScopeGranted ? String(query.scope) : '';
    consentByCode.set(code, { mailbox, scope, query });
    return { code, scope };
  }

  function exchangeCode({ code = '', ...form }: FormValues): object | undefined {
    const consent = consentByCode.get(code);
    consentByCode.delete(code);
    if (!consent || !isValidExchange(consent, form)) {
      return undefined;
    }
    const { mailbox, scope, query } = consent;
    const isNewConsent = query.prompt === 'consent' || mailbox.refreshTokens.size === 0;
    const hasRefreshToken = query.access_type === 'offline' && isNewConsent;
    const refreshToken = hasRefreshToken ? issueToken(mailbox.refreshTokens) : undefined;
    return { ...issueAccessToken(mailbox), scope, refresh_token: refreshToken };
  }

  function refreshAccessToken(form: FormValues): object | undefined {
    const mailbox = findTokenOwner(form.refresh_token);
    return mailbox && issueAccessToken(mailbox);
  }

  const router = Router().use(urlencoded());
  router.get('/authorize', (_request, response) => {
    response.send(renderConsentPage(mailboxes));
  });
  router.post('/authorize', (request, response) => {
    const query = request.query as FormValues;
    const parameters = recordDecision(query, request.body as FormValues);
    const search = new URLSearchParams({ ...parameters, state: query.state ?? '' });
    response.redirect(`${String(query.redirect_uri)}?${search.toString()}`);
  });
  router.post('/token', (request, response) => {
    const form = request.body as FormValues;
    if (form.client_id !== FAKE_CLIENT_ID || form.client_secret !== FAKE_CLIENT_SECRET) {
      response.status(401).json({ error: 'invalid_client' });
      return;
    }
    const tokens =
      form.grant_type === 'refresh_token' ? refreshAccessToken(form) : exchangeCode(form);
    response.status(tokens ? 200 : 400).json(tokens ?? { error: 'invalid_grant' });
  });
  router.post('/revoke', (request, response) => {
    const mailbox = findTokenOwner((request.query as FormValues).token);
    mailbox?.revokeTokens();
    response.status(mailbox ? 200 : 400).json(mailbox ? {} : { error: 'invalid_token' });
  });
  return router;
}

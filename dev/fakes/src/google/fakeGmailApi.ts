import { Router, type RequestHandler } from 'express';
import type { FakeMailbox, FakeMessage, GmailFailure, GmailRequest } from './fakeMailbox';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;
const NOT_FOUND: GmailFailure = { status: 404, reason: 'notFound' };
const AUTH_ERROR: GmailFailure = { status: 401, reason: 'authError' };

type RequestParameters = Partial<Record<string, string>>;
type Reply = { status: number; body: object };
type MethodHandler = (mailbox: FakeMailbox, parameters: RequestParameters) => Reply;

function createFailureReply({ status, reason, message = reason }: GmailFailure): Reply {
  const errors = [{ domain: 'global', reason, message }];
  return { status, body: { error: { code: status, message, errors } } };
}

/** `references` is undefined for an empty page, because Gmail omits the key of an empty list. */
function selectPage(
  messages: FakeMessage[],
  { pageToken = '0', maxResults }: RequestParameters,
): { references?: Pick<FakeMessage, 'id' | 'threadId'>[]; nextPageToken?: string } {
  const startIndex = Number(pageToken);
  const endIndex = startIndex + Math.min(Number(maxResults ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  const page = messages.slice(startIndex, endIndex).map(({ id, threadId }) => ({ id, threadId }));
  return {
    references: page.length > 0 ? page : undefined,
    nextPageToken: endIndex < messages.length ? String(endIndex) : undefined,
  };
}

const HANDLER_BY_METHOD: Record<GmailRequest['method'], MethodHandler> = {
  getProfile: ({ address, historyId }) => ({
    status: 200,
    body: { emailAddress: address, historyId: String(historyId) },
  }),

  'history.list'(mailbox, parameters) {
    const messages = mailbox.listAddedMessages(BigInt(parameters.startHistoryId ?? 0));
    if (!messages) {
      return createFailureReply(NOT_FOUND);
    }
    const { references, nextPageToken } = selectPage(messages, parameters);
    const history = references?.map((message) => ({
      messages: [message],
      messagesAdded: [{ message }],
    }));
    return { status: 200, body: { history, nextPageToken, historyId: String(mailbox.historyId) } };
  },

  'messages.list'(mailbox, parameters) {
    const messages = mailbox.searchMessages(parameters.q ?? '');
    const { references, nextPageToken } = selectPage(messages, parameters);
    const body = { messages: references, nextPageToken, resultSizeEstimate: messages.length };
    return { status: 200, body };
  },

  'messages.get'(mailbox, { messageId = '', format }) {
    const message = mailbox.findMessage(messageId);
    if (!message) {
      return createFailureReply(NOT_FOUND);
    }
    const { id, threadId, labelIds, receivedAt, rawMessage } = message;
    const internalDate = String(receivedAt.getTime());
    const raw = format === 'raw' ? rawMessage.toString('base64url') : undefined;
    return { status: 200, body: { id, threadId, labelIds, internalDate, raw } };
  },
};

async function createReply(
  mailbox: FakeMailbox | undefined,
  method: GmailRequest['method'],
  parameters: RequestParameters,
): Promise<Reply> {
  if (!mailbox) {
    return createFailureReply(AUTH_ERROR);
  }
  const request = { method, messageId: parameters.messageId };
  mailbox.requests.push(request);
  const failure = await mailbox.interceptRequest?.(request);
  return failure ? createFailureReply(failure) : HANDLER_BY_METHOD[method](mailbox, parameters);
}

export function createFakeGmailApi(mailboxes: readonly FakeMailbox[]): Router {
  function createHandler(method: GmailRequest['method']): RequestHandler {
    return async (request, response) => {
      const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
      const mailbox = mailboxes.find(({ accessTokens }) => accessTokens.has(accessToken));
      const parameters = { ...request.query, ...request.params } as RequestParameters;
      const { status, body } = await createReply(mailbox, method, parameters);
      // Like Gmail's, the response has no Content-Length.
      response.status(status).type('json').write(JSON.stringify(body));
      response.end();
    };
  }

  return Router()
    .get('/gmail/v1/users/me/profile', createHandler('getProfile'))
    .get('/gmail/v1/users/me/history', createHandler('history.list'))
    .get('/gmail/v1/users/me/messages', createHandler('messages.list'))
    .get('/gmail/v1/users/me/messages/:messageId', createHandler('messages.get'));
}

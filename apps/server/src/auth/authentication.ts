import type { IncomingMessage } from 'node:http';
import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { authenticateToken, type Session } from './sessionService';

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

const sessionByRequest = new WeakMap<IncomingMessage, Session>();

export function createAuthenticationMiddleware(dependencies: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
    if (token === undefined) {
      throw new ApiError('invalid_session', 'Expected a bearer token in the Authorization header');
    }
    sessionByRequest.set(request, await authenticateToken(dependencies, token));
    next();
  };
}

export function getSession(request: IncomingMessage): Session {
  const session = sessionByRequest.get(request);
  if (!session) {
    throw new Error('Request has no session: its router must be in AUTHENTICATED_ROUTERS');
  }
  return session;
}

export function getAuthenticatedUserId(request: IncomingMessage): string {
  return getSession(request).userId;
}

import { createContext, use } from 'react';
import type { ApiClient } from '../api';
import type { SessionManager } from './sessionManager';
import type { UserSession } from './userSession';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export const UserSessionContext = createContext<UserSession | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionManagerContext);
  if (!sessionManager) {
    throw new Error('useSessionManager was called outside SessionManagerContext');
  }
  return sessionManager;
}

export function useUserSession(): UserSession {
  const session = use(UserSessionContext);
  if (!session) {
    throw new Error('useUserSession was called outside UserSessionProvider');
  }
  return session;
}

/** Returns a client that sends the session's token, and signs out when the server refuses it. */
export function useApiClient(): ApiClient {
  return useUserSession().apiClient;
}

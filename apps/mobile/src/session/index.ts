export { useApiClient, useSessionManager, useUserSession } from './sessionContexts';
export { useToday } from './useToday';

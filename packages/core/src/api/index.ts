export * from './apiError';
export * from './authApi';

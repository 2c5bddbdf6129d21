export * from './apiClient';
export * from './testServer';
export * from './testStorage';
export * from './testUser';
export * from './waitUntil';

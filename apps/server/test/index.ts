export * from './apiClient';
export * from './databaseScan';
export * from './tcpProxy';
export * from './testServer';
export * from './testStorage';
export * from './testUser';
export * from './waitUntil';

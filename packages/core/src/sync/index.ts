export * from './syncApi';
export * from './syncedRows';

export * from './syncApi';
export * from './syncedRows';
export { pullRequestSchema, pushRequestSchema } from './syncSchemas';

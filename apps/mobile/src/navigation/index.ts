export * from './rootNavigation';
export type * from './routes';

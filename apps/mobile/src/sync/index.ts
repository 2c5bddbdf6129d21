export * from './accountHooks';
export * from './combineQueries';
export * from './rowHooks';
export * from './syncHooks';

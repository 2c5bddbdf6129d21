export * from './categorizeItem';
export * from './category';

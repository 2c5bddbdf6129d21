export * from './asset';
export * from './attachment';
export * from './categoryCorrection';
export * from './labels';
export * from './possibleDuplicates';
export * from './purchase';
export * from './snapshot';

export * from './applyMutation';
export * from './deleteEffects';
export * from './mutation';
export * from './mutationSchemas';
export * from './mutationScope';

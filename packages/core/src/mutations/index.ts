export * from './applyMutation';
export * from './deleteEffects';
export * from './mutation';
export { ASSET_FIELD_SCHEMAS, MUTATION_TYPES, parseMutation } from './mutationSchemas';
export * from './mutationScope';

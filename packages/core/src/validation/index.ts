export * from './dateRules';
export * from './fieldSchemas';
export * from './limits';
export * from './validationError';

export * from './assetValue';
export * from './categoryRules';
export * from './valueHistory';

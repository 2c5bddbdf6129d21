export * from './calculateRecap';
export * from './formatValueChange';
export * from './recap';
export * from './recapWeeks';

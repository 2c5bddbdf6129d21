// A directory re-exports a module that imports joi by name, so that the app evaluates it on first
// use. `export *` would evaluate it at launch.
export * from './accounts';
export * from './api';
export * from './categories';
export * from './collections';
export * from './dates';
export * from './emailActivity';
export * from './export';
export * from './extraction';
export * from './fileImport';
export * from './gmail';
export * from './inventory';
export * from './money';
export * from './mutations';
export * from './recaps';
export * from './sync';
export * from './text';
export * from './totals';
export * from './validation';
export * from './valuation';

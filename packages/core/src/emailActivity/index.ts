export * from './emailActivity';

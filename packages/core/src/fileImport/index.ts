export * from './importFields';

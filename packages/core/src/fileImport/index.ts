export * from './importApi';
export * from './importFields';
export * from './importOptions';

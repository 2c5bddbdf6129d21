export * from './gmailApi';

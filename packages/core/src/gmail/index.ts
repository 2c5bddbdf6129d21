export type * from './gmailApi';
export {
  gmailAuthorizationRequestSchema,
  gmailConnectionRequestSchema,
  oauthParameterSchema,
} from './gmailApi';

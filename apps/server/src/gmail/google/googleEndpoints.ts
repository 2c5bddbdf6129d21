export type GoogleEndpoints = {
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl: string;
  /** The client discards any path. */
  gmailOrigin: string;
};

export const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  revocationUrl: 'https://oauth2.googleapis.com/revoke',
  gmailOrigin: 'https://gmail.googleapis.com',
};

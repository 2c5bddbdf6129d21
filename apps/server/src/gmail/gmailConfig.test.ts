import { loadGmailConfig } from './gmailConfig';

test('names the variable that incomplete Google credentials lack', () => {
  const environment = { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' };

  expect(() => loadGmailConfig(environment)).toThrow('GOOGLE_REDIRECT_URI is required');
});

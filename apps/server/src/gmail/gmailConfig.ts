import Joi from 'joi';
import { createVariableReader, type Environment } from '../config/environment';

export const DEFAULT_GMAIL_APP_URL = 'purchaseinventory://gmail';

// Google allows 6,000 units per user and minute, and a message can cost 60.
const DEFAULT_MESSAGES_PER_MINUTE = 90;

const CREDENTIAL_VARIABLES = ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET', 'GOOGLE_REDIRECT_URI'];

export type GmailConfig = {
  clientId: string;
  clientSecret: string;
  /** The public URL of `GET /gmail/callback`, as registered with Google. */
  redirectUri: string;
  /** The only URL to which the callback redirects. */
  appUrl: string;
  messagesPerMinute: number;
};

/** Returns null without Google credentials, and throws a ConfigError if they are incomplete. */
export function loadGmailConfig(environment: Environment): GmailConfig | null {
  const readVariable = createVariableReader(environment);
  if (!CREDENTIAL_VARIABLES.some((name) => readVariable(name, Joi.string()))) {
    return null;
  }
  return {
    clientId: readVariable('GOOGLE_CLIENT_ID', Joi.string().required()),
    clientSecret: readVariable('GOOGLE_CLIENT_SECRET', Joi.string().required()),
    redirectUri: readVariable('GOOGLE_REDIRECT_URI', Joi.string().uri().required()),
    appUrl: readVariable('GMAIL_APP_URL', Joi.string().uri().default(DEFAULT_GMAIL_APP_URL)),
    messagesPerMinute: readVariable(
      'GMAIL_MESSAGES_PER_MINUTE',
      Joi.number().integer().min(1).default(DEFAULT_MESSAGES_PER_MINUTE),
    ),
  };
}

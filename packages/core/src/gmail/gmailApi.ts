import Joi from 'joi';

const GMAIL_IMPORT_PERIODS = ['one_year', 'three_years', 'everything'] as const;
export type GmailImportPeriod = (typeof GMAIL_IMPORT_PERIODS)[number];

const MAX_OAUTH_PARAMETER_LENGTH = 2048;

export const oauthParameterSchema = Joi.string().max(MAX_OAUTH_PARAMETER_LENGTH);

/** POST /gmail/authorizations */
export type GmailAuthorizationRequest = { importPeriod: GmailImportPeriod };
export type GmailAuthorizationResponse = { authorizationUrl: string };

export const gmailAuthorizationRequestSchema = Joi.object<GmailAuthorizationRequest>({
  importPeriod: Joi.valid(...GMAIL_IMPORT_PERIODS).required(),
});

/** PUT /gmail/connection, with the parameters of the redirect to the app. It is idempotent. */
export type GmailConnectionRequest = { code: string; state: string };

export const gmailConnectionRequestSchema = Joi.object<GmailConnectionRequest>({
  code: oauthParameterSchema.required(),
  state: oauthParameterSchema.required(),
});

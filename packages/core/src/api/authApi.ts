import Joi from 'joi';
import type { Account } from '../accounts';
import {
  currencySchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
  passwordSchema,
  timeZoneSchema,
  uuidSchema,
} from '../validation';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;

const CODE_PURPOSES = ['sign_in', 'sign_up', 'reset_password'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

/** Later requests send `token` as a bearer token. */
export type SignInResponse = { token: string; account: Account };

/** POST /auth/codes. The response is the same whether or not `email` has an account. */
export type SendCodeRequest = { email: string; purpose: CodePurpose };
export type SendCodeResponse = { challengeId: string };

export const sendCodeRequestSchema = Joi.object<SendCodeRequest>({
  email: emailSchema.required(),
  purpose: Joi.valid(...CODE_PURPOSES).required(),
});

/**
 * POST /auth/code-sign-in, which creates the account if there is none. The password arrives with
 * the code, so the server never stores one for an unverified address.
 */
export type CodeSignInRequest = {
  challengeId: string;
  code: string;
  /** Required for `sign_up` and `reset_password`, and refused for `sign_in`. */
  newPassword?: string;
  /** Initial settings, used only for a new account. */
  homeCurrency: string;
  timeZone: string;
};

export const codeSignInRequestSchema = Joi.object<CodeSignInRequest>({
  challengeId: uuidSchema.required(),
  code: Joi.string().pattern(/^\d+$/).length(SIGN_IN_CODE_LENGTH).required(),
  newPassword: passwordSchema,
  homeCurrency: currencySchema.required(),
  timeZone: timeZoneSchema.required(),
});

/** POST /auth/password-sign-in */
export type PasswordSignInRequest = { email: string; password: string };

export const passwordSignInRequestSchema = Joi.object<PasswordSignInRequest>({
  email: emailSchema.required(),
  password: Joi.string().max(MAX_PASSWORD_LENGTH).required(),
});

/** PUT /account/password. `currentPassword` is required when the account has a password. */
export type SetPasswordRequest = { currentPassword?: string; newPassword: string };

export const setPasswordRequestSchema = Joi.object<SetPasswordRequest>({
  currentPassword: Joi.string().max(MAX_PASSWORD_LENGTH),
  newPassword: passwordSchema.required(),
});

export * from './apiError';
export type * from './authApi';
export {
  codeSignInRequestSchema,
  passwordSignInRequestSchema,
  sendCodeRequestSchema,
  setPasswordRequestSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_SECONDS,
} from './authApi';

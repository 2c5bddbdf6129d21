import Joi from 'joi';
import { isCalendarDate } from '../dates';
import { isCurrencyCode, MAX_AMOUNT_MINOR, type Money } from '../money';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
  MIN_CALENDAR_DATE,
  MIN_PASSWORD_LENGTH,
} from './limits';

// Only the canonical form, because the app and the server compare IDs as strings.
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const uuidSchema = Joi.string().pattern(UUID_PATTERN, 'lowercase UUID');

export const calendarDateSchema = Joi.string().custom((text: string, helpers) =>
  isCalendarDate(text) && text >= MIN_CALENDAR_DATE ? text : helpers.error('any.invalid'),
);

export const timestampSchema = Joi.string().isoDate();

export const timeZoneSchema = Joi.string().pattern(/^[\w+:/-]{1,64}$/, 'IANA time zone');

export const currencySchema = Joi.string().custom((code: string, helpers) =>
  isCurrencyCode(code) ? code : helpers.error('any.invalid'),
);

export const amountMinorSchema = Joi.number().integer().min(0).max(MAX_AMOUNT_MINOR);

export const moneySchema = Joi.object<Money>({
  amountMinor: amountMinorSchema.required(),
  currency: currencySchema.required(),
});

export const quantitySchema = Joi.number().integer().min(1).max(MAX_QUANTITY);

/** PostgreSQL refuses NUL and lone surrogates. The other control characters cannot be displayed. */
export const UNSTORABLE_CHARACTER_PATTERN = /(?!\s)[\p{Control}\p{Surrogate}]/gu;

// Text that is pasted from a PDF can contain such characters, and the user cannot see them.
const textSchema = Joi.string().trim().replace(UNSTORABLE_CHARACTER_PATTERN, '');

export const nameSchema = textSchema.max(MAX_NAME_LENGTH);

export const notesSchema = textSchema.max(MAX_NOTES_LENGTH).allow(null);

export const shortTextSchema = textSchema.max(MAX_SHORT_TEXT_LENGTH).allow(null);

export const emailSchema = Joi.string()
  .trim()
  .lowercase()
  .max(MAX_EMAIL_LENGTH)
  .email({ tlds: false });

export const passwordSchema = Joi.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

import {
  calendarDateSchema,
  emailSchema,
  formatAmountInput,
  getMaxDisposalDate,
  getMinorUnitDigits,
  MAX_AMOUNT_MINOR,
  nameSchema,
  notesSchema,
  parseAmountInput,
  passwordSchema,
  shortTextSchema,
  type CalendarDate,
} from '@inventory/core';
import Joi from 'joi';
import type { SchemaContext } from './createJoiResolver';
import { USER_MESSAGE_BY_ERROR_CODE } from './validationMessages';

const EXAMPLE_AMOUNT = 25;

function getSchemaContext(helpers: Joi.CustomHelpers): SchemaContext {
  return helpers.prefs.context as SchemaContext;
}

function convertAmountText(text: string, helpers: Joi.CustomHelpers): number | Joi.ErrorReport {
  const { currency, locale } = getSchemaContext(helpers);
  if (typeof currency !== 'string') {
    throw new Error('A form that uses amountTextSchema must have a value named currency');
  }
  const amountMinor = parseAmountInput(text, currency, locale);
  if (amountMinor === null) {
    const exampleMinor = EXAMPLE_AMOUNT * 10 ** getMinorUnitDigits(currency);
    const example = formatAmountInput({ amountMinor: exampleMinor, currency }, locale);
    return helpers.error('amount.format', { example });
  }
  return amountMinor > MAX_AMOUNT_MINOR ? helpers.error('amount.max') : amountMinor;
}

/** Converts the text of an AmountField to minor units of the form's `currency` value. */
export const amountTextSchema = Joi.string().trim().required().custom(convertAmountText).messages({
  'string.empty': 'Enter an amount.',
  'amount.format': 'Enter an amount like {#example}.',
  'amount.max': 'That amount is too large.',
});

// The optional schemas convert an empty field to null.
export const optionalAmountTextSchema = amountTextSchema.optional().empty('').default(null);
export const optionalTextSchema = shortTextSchema.empty('').default(null);
export const optionalNotesSchema = notesSchema.empty('').default(null);
export const optionalDateSchema = calendarDateSchema.allow(null);

export const itemNameSchema = nameSchema.required().messages({ 'string.empty': 'Enter a name.' });

export const emailTextSchema = emailSchema
  .required()
  .messages({ 'string.empty': 'Enter your email address.' });

export const newPasswordSchema = passwordSchema
  .required()
  .messages({ 'string.empty': 'Choose a password.' });

function createDateSchema(getMaxDate: (today: CalendarDate) => CalendarDate): Joi.StringSchema {
  return calendarDateSchema
    .required()
    .custom((date: CalendarDate, helpers) =>
      date > getMaxDate(getSchemaContext(helpers).getToday()) ? helpers.error('date.future') : date,
    )
    .messages({
      'string.base': 'Pick a date.',
      'date.future': USER_MESSAGE_BY_ERROR_CODE.date_in_future,
    });
}

/** A required date that is today or earlier. */
export const pastDateSchema = createDateSchema((today) => today);

/** Returns the schema of a sale or removal date, from `purchaseDate` to `getMaxDisposalDate`. */
export function createDisposalDateSchema(purchaseDate: CalendarDate): Joi.StringSchema {
  return createDateSchema((today) => getMaxDisposalDate(purchaseDate, today))
    .custom((date: CalendarDate, helpers) =>
      date < purchaseDate ? helpers.error('date.beforePurchase') : date,
    )
    .messages({ 'date.beforePurchase': USER_MESSAGE_BY_ERROR_CODE.date_before_purchase });
}

import { quantitySchema } from '@inventory/core';
import Joi from 'joi';
import { createJoiResolver } from './createJoiResolver';
import {
  amountTextSchema,
  createDisposalDateSchema,
  itemNameSchema,
  optionalAmountTextSchema,
  optionalTextSchema,
  pastDateSchema,
} from './formSchemas';

function validateField(fieldSchema, field, { currency = 'USD', locale = 'en-US' } = {}) {
  const resolveForm = createJoiResolver(Joi.object({ field: fieldSchema }));
  const formContext = { locale, getToday: () => '2027-01-08' };
  const { values, errors } = resolveForm({ field, currency }, formContext);
  return { value: values.field, error: errors.field };
}

describe('an amount', () => {
  test.each([
    { text: '16,55', currency: 'EUR', locale: 'de-DE', expectedMinor: 1655 },
    { text: '1500', currency: 'JPY', locale: 'en-US', expectedMinor: 1500 },
    { text: '1.250', currency: 'KWD', locale: 'en-US', expectedMinor: 1250 },
    { text: '0', currency: 'USD', locale: 'en-US', expectedMinor: 0 },
  ])('converts $text $currency in $locale', ({ text, expectedMinor, ...options }) => {
    expect(validateField(amountTextSchema, text, options).value).toBe(expectedMinor);
  });

  test.each([
    ['', 'Enter an amount.'],
    ['abc', 'Enter an amount like 25.00.'],
    ['-5', 'Enter an amount like 25.00.'],
    ['10000000000', 'That amount is too large.'],
  ])('rejects "%s"', (text, expectedMessage) => {
    expect(validateField(amountTextSchema, text).error.message).toBe(expectedMessage);
  });

  test('is null when it is optional and blank', () => {
    expect(validateField(optionalAmountTextSchema, ' ').value).toBeNull();
  });

  test('throws when the form has no currency value', () => {
    expect(() => validateField(amountTextSchema, '5', { currency: null })).toThrow('currency');
  });
});

describe('a date', () => {
  test('can be today', () => {
    expect(validateField(pastDateSchema, '2027-01-08').value).toBe('2027-01-08');
  });

  test.each([
    [null, 'Pick a date.'],
    ['2027-01-09', 'Pick today or an earlier date.'],
    ['2026-05-31', 'The date can’t be before the day you bought it.'],
  ])('of a sale cannot be %s', (date, expectedMessage) => {
    const saleDateSchema = createDisposalDateSchema('2026-06-01');

    expect(validateField(saleDateSchema, date).error.message).toBe(expectedMessage);
  });
});

test('converts blank optional text to null', () => {
  expect(validateField(optionalTextSchema, '  ').value).toBeNull();
});

test('states the limit of a name that is too long', () => {
  const { error } = validateField(itemNameSchema, 'a'.repeat(121));

  expect(error.message).toBe('Use at most 120 characters.');
});

test('reports the error of an array element at its index', () => {
  const rowsSchema = Joi.array().items(Joi.object({ quantity: quantitySchema }));

  const { error } = validateField(rowsSchema, [{ quantity: 1 }, { quantity: 0 }]);

  expect(error[1].quantity.message).toBe('Enter 1 or more.');
});

test('shows a general message for a rule that has no text of its own', () => {
  expect(validateField(Joi.string().hex(), 'xyz').error.message).toBe('Check this and try again.');
});

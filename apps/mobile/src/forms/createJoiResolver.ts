import type Joi from 'joi';
import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { Formatters } from '../formatting';

export type FormContext = Pick<Formatters, 'locale' | 'getToday'>;

/** What the field schemas read from joi's `context`. `currency` is the form's value of that name. */
export type SchemaContext = FormContext & { currency: unknown };

// A schema overrides any of these with `.messages()`.
const USER_MESSAGE_BY_JOI_CODE = {
  '*': 'Check this and try again.',
  'any.required': 'Fill this in.',
  'any.only': 'Choose one of the options.',
  'string.empty': 'Fill this in.',
  'string.email': 'Enter an email address like name@example.com.',
  'string.min': 'Use at least {#limit} characters.',
  'string.max': 'Use at most {#limit} characters.',
  'number.base': 'Enter a number.',
  'number.integer': 'Enter a whole number.',
  'number.min': 'Enter {#limit} or more.',
  'number.max': 'Enter {#limit} or less.',
};

function collectFieldErrors<Values extends FieldValues>(
  error: Joi.ValidationError,
): FieldErrors<Values> {
  const fieldErrors: FieldErrors<Values> = {};
  for (const { path, type, message, context } of error.details) {
    // joi reports an exception in a custom rule as a field error, which would hide the defect.
    if (type === 'any.custom') {
      throw context?.error;
    }
    const fieldName = path.join('.');
    if (!get(fieldErrors, fieldName)) {
      set(fieldErrors, fieldName, { type, message });
    }
  }
  return fieldErrors;
}

/** Validates and converts the values of a form. A value that `schema` omits is passed through. */
export function createJoiResolver<Values extends FieldValues, Output>(
  schema: Joi.ObjectSchema<Output>,
): Resolver<Values, FormContext, Output> {
  return (values, formContext) => {
    const currency: unknown = values.currency;
    const result = schema.validate(values, {
      abortEarly: false,
      allowUnknown: true,
      messages: USER_MESSAGE_BY_JOI_CODE,
      context: { ...formContext, currency },
    });
    if (result.error) {
      return { values: {}, errors: collectFieldErrors<Values>(result.error) };
    }
    return { values: result.value, errors: {} };
  };
}

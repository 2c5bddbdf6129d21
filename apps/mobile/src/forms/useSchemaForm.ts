import type Joi from 'joi';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../formatting';
import { createJoiResolver, type FormContext } from './createJoiResolver';

/** `Values` is what the fields hold, and `Output` is what the schema converts that to. */
export type SchemaForm<Values extends FieldValues, Output = Values> = UseFormReturn<
  Values,
  FormContext,
  Output
>;

/** A form that validates on submit, and on every change after that. */
export function useSchemaForm<Values extends FieldValues, Output = Values>(
  schema: Joi.ObjectSchema<Output>,
  defaultValues: DefaultValues<Values>,
): SchemaForm<Values, Output> {
  return useForm<Values, FormContext, Output>({
    resolver: createJoiResolver<Values, Output>(schema),
    context: useFormatters(),
    defaultValues,
  });
}

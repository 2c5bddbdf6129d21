import type Joi from 'joi';
import { useEffect, useEffectEvent } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

/** A form that is reset to the current `initialValues` each time `isOpen` becomes true. */
export function useSheetForm<Values extends FieldValues, Output = Values>(
  schema: Joi.ObjectSchema<Output>,
  initialValues: DefaultValues<Values>,
  isOpen: boolean,
): SchemaForm<Values, Output> {
  const form = useSchemaForm<Values, Output>(schema, initialValues);
  const resetForm = useEffectEvent(() => form.reset(initialValues));

  useEffect(() => {
    if (isOpen) {
      resetForm();
    }
  }, [isOpen]);

  return form;
}

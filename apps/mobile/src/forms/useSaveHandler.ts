import { ValidationError } from '@inventory/core';
import { useRef } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { showErrorToast } from '../components/feedback/showToast';
import type { SchemaForm } from './useSchemaForm';
import { getSaveErrorMessage } from './validationMessages';

// A local save ends before the second tap of a double tap, while the form is still on screen.
const DOUBLE_TAP_INTERVAL_MS = 700;

/**
 * Returns the `onPress` of a Save button. It validates `form`, calls `save` once however often it
 * is tapped, and shows an error that `save` throws at its field or in a toast.
 */
export function useSaveHandler<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  save: (output: Output) => Promise<void>,
): () => void {
  const isSavingRef = useRef(false);
  const lastSaveTimeMsRef = useRef(-Infinity);

  function showSaveError(error: unknown): void {
    const message = getSaveErrorMessage(error);
    if (error instanceof ValidationError && error.field && error.field in form.getValues()) {
      form.setError(error.field as FieldPath<Values>, { message }, { shouldFocus: true });
    } else {
      showErrorToast(message);
    }
  }

  async function saveOutput(output: Output): Promise<void> {
    await save(output);
    lastSaveTimeMsRef.current = performance.now();
  }

  return () => {
    const isDoubleTap = performance.now() - lastSaveTimeMsRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (isSavingRef.current || isDoubleTap) {
      return;
    }
    isSavingRef.current = true;
    void form
      .handleSubmit(saveOutput)()
      .catch(showSaveError)
      .finally(() => {
        isSavingRef.current = false;
      });
  };
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import {
  Banner,
  Button,
  FormSheet,
  SHEET_OPEN_DURATION_MS,
  type SheetVisibilityProps,
} from '../components';
import { useSaveHandler } from './useSaveHandler';
import type { SchemaForm } from './useSchemaForm';
import { getSaveErrorMessage } from './validationMessages';

export type SchemaFormSheetProps<Values extends FieldValues, Output> = SheetVisibilityProps & {
  title: string;
  subtitle?: string;
  form: SchemaForm<Values, Output>;
  /** Use it in place of `autoFocus`, which opens no keyboard in a Modal on Android. */
  focusedField?: FieldPath<Values>;
  submitLabel: string;
  /** The sheet closes when it succeeds, and shows the error when it fails. */
  onSave: (output: Output) => Promise<void> | void;
  children: ReactNode;
};

export function SchemaFormSheet<Values extends FieldValues, Output>({
  form,
  focusedField,
  submitLabel,
  onSave,
  ...sheetProps
}: SchemaFormSheetProps<Values, Output>): ReactElement {
  const { isOpen, onClose } = sheetProps;
  const { control, setFocus } = form;
  const { isDirty, errors } = useFormState({ control });
  const errorMessage = errors.root?.message;

  useEffect(() => {
    if (!isOpen || focusedField === undefined) {
      return;
    }
    const timer = setTimeout(() => setFocus(focusedField), SHEET_OPEN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, focusedField, setFocus]);

  const handleSubmit = useSaveHandler(form, async (output) => {
    try {
      await onSave(output);
      onClose();
    } catch (error) {
      // On Android the open sheet would cover a toast.
      form.setError('root', { message: getSaveErrorMessage(error) });
    }
  });

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Banner tone="negative" icon={CircleAlert} message={errorMessage} />
      )}
      <Button label={submitLabel} onPress={handleSubmit} />
    </>
  );
  return <FormSheet {...sheetProps} isDirty={isDirty} footer={footer} />;
}

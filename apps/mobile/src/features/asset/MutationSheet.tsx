import type { MutationInput } from '@inventory/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Banner, Button, FormSheet, showToast, type SheetVisibilityProps } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { getSaveErrorMessage, useSaveHandler, type SchemaForm } from '../../forms';
import { useCommitMutations } from '../../sync';

type MutationSheetProps<Values extends FieldValues, Output> = SheetVisibilityProps & {
  title: string;
  subtitle: string;
  form: SchemaForm<Values, Output>;
  createMutation: (output: Output) => MutationInput | MutationInput[];
  submitLabel: string;
  successMessage: string;
  onSaved?: (output: Output) => void;
  children: ReactNode;
};

/** A form sheet that commits one edit and closes. */
export function MutationSheet<Values extends FieldValues, Output>({
  form,
  createMutation,
  submitLabel,
  successMessage,
  onSaved,
  ...sheetProps
}: MutationSheetProps<Values, Output>): ReactElement {
  const { haptics } = useDeviceServices();
  const commitMutations = useCommitMutations();
  const { isDirty, errors } = useFormState({ control: form.control });
  const errorMessage = errors.root?.message;

  const handleSubmit = useSaveHandler(form, async (output) => {
    try {
      await commitMutations(createMutation(output));
    } catch (error) {
      // On Android the open sheet would cover a toast.
      form.setError('root', { message: getSaveErrorMessage(error) });
      return;
    }
    sheetProps.onClose();
    haptics.playFeedback('success');
    showToast(successMessage);
    onSaved?.(output);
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

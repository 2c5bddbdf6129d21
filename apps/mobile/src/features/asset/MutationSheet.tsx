import type { MutationInput } from '@inventory/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { showToast } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { SchemaFormSheet, type SchemaFormSheetProps } from '../../forms';
import { useCommitMutations } from '../../sync';

type MutationSheetProps<Values extends FieldValues, Output> = Omit<
  SchemaFormSheetProps<Values, Output>,
  'onSave'
> & {
  createMutation: (output: Output) => MutationInput | MutationInput[];
  successMessage: string;
  onSaved?: (output: Output) => void;
};

/** A form sheet that commits one edit and closes. */
export function MutationSheet<Values extends FieldValues, Output>({
  createMutation,
  successMessage,
  onSaved,
  ...sheetProps
}: MutationSheetProps<Values, Output>): ReactElement {
  const { haptics } = useDeviceServices();
  const commitMutations = useCommitMutations();

  async function commitOutput(output: Output): Promise<void> {
    await commitMutations(createMutation(output));
    haptics.playFeedback('success');
    showToast(successMessage);
    onSaved?.(output);
  }

  return <SchemaFormSheet {...sheetProps} onSave={commitOutput} />;
}

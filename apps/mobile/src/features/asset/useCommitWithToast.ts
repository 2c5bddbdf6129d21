import type { MutationInput } from '@inventory/core';
import { showErrorToast, showToast } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { getSaveErrorMessage } from '../../forms';
import { useCommitMutations } from '../../sync';

type CommitWithToast = (
  input: MutationInput,
  successMessage: string,
  onSuccess?: () => void,
) => void;

/** Returns a function that commits a mutation that has no form, and reports the result. */
export function useCommitWithToast(): CommitWithToast {
  const { haptics } = useDeviceServices();
  const commitMutations = useCommitMutations();

  return (input, successMessage, onSuccess) => {
    commitMutations(input).then(
      () => {
        haptics.playFeedback('light');
        showToast(successMessage);
        onSuccess?.();
      },
      (error: unknown) => showErrorToast(getSaveErrorMessage(error)),
    );
  };
}

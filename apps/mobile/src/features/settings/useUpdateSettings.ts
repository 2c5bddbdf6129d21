import type { Settings } from '@inventory/core';
import { showErrorToast } from '../../components';
import { getSaveErrorMessage } from '../../forms';
import { useCommitMutations } from '../../sync';

/** Returns a function that saves `changes`, offline too, and shows a failure in a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const commitMutations = useCommitMutations();
  return (changes) => {
    commitMutations({ type: 'updateSettings', changes }).catch((error: unknown) =>
      showErrorToast(getSaveErrorMessage(error)),
    );
  };
}

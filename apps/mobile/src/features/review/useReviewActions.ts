import type { Asset } from '@inventory/core';
import { showErrorToast, showToast } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useFormatters } from '../../formatting';
import { getSaveErrorMessage } from '../../forms';
import { useCommitMutations } from '../../sync';
import { createDecisionEdit, createReturnEdit, type ReviewEdit } from './reviewEdits';
import type { Decision } from './reviewQueue';

const OUTCOME_BY_DECISION: Record<Decision, string> = { accept: 'accepted', discard: 'discarded' };

type ReviewActions = {
  saveDecision: (assets: readonly Asset[], decision: Decision) => Promise<void>;
  confirmReturn: (asset: Asset) => Promise<void>;
  denyReturn: (asset: Asset) => Promise<void>;
};

function showSaveError(error: unknown): void {
  showErrorToast(getSaveErrorMessage(error));
}

/** No action rejects. Each reports its result in a toast, which offers Undo after a success. */
export function useReviewActions(): ReviewActions {
  const { createUuid, haptics } = useDeviceServices();
  const { formatCount, getToday } = useFormatters();
  const commitMutations = useCommitMutations();

  function saveEdit({ mutations, undoMutations }: ReviewEdit, message: string): Promise<void> {
    const undoEdit = (): void => void commitMutations(undoMutations).catch(showSaveError);
    return commitMutations(mutations).then(() => {
      haptics.playFeedback('light');
      showToast(message, { label: 'Undo', onPress: undoEdit });
    }, showSaveError);
  }

  return {
    saveDecision(assets, decision) {
      const message = `${formatCount(assets.length, 'item')} ${OUTCOME_BY_DECISION[decision]}`;
      return saveEdit(createDecisionEdit(assets, decision), message);
    },
    confirmReturn: (asset) =>
      saveEdit(createReturnEdit(asset, getToday(), createUuid()), 'Marked as returned'),
    denyReturn: (asset) =>
      saveEdit(createDecisionEdit([asset], 'accept'), 'Kept in your inventory'),
  };
}

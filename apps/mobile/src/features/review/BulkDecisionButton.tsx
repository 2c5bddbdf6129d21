import type { Asset } from '@inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, GroupLabel, ListGroup, ListRow, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import { planBulkDecision, type Decision, type ExclusionReason } from './reviewQueue';
import { useReviewActions } from './useReviewActions';

const TEXTS_BY_DECISION: Record<Decision, { verb: string; message: string }> = {
  accept: {
    verb: 'Accept',
    message: 'Accepted items join your inventory as they are. You can edit them later.',
  },
  discard: {
    verb: 'Discard',
    message: 'Discarded items stay out of your inventory, even if the same order arrives again.',
  },
};

const ROW_BY_EXCLUSION_REASON: Record<ExclusionReason, { icon: LucideIcon; title: string }> = {
  possible_return: { icon: Undo2, title: 'May have been returned' },
  incomplete: { icon: PencilLine, title: 'Missing a price or date' },
  possible_duplicate: { icon: Copy, title: 'May be a duplicate' },
};

type BulkDecisionButtonProps = { reviewAssets: readonly Asset[]; decision: Decision };

export function BulkDecisionButton({
  reviewAssets,
  decision,
}: BulkDecisionButtonProps): ReactElement {
  const { formatCount, formatNumber } = useFormatters();
  const { saveDecision } = useReviewActions();
  const sheet = useSheet();
  const [isSaving, setIsSaving] = useState(false);
  const { assets, excludedCountByReason } = useMemo(
    () => planBulkDecision(reviewAssets, decision),
    [reviewAssets, decision],
  );
  const { verb, message } = TEXTS_BY_DECISION[decision];

  function confirmDecision(): void {
    sheet.close();
    setIsSaving(true);
    void saveDecision(assets, decision).finally(() => setIsSaving(false));
  }

  return (
    <>
      <Button
        label={`${verb} all`}
        variant={decision === 'accept' ? 'primary' : 'neutral'}
        isLoading={isSaving}
        isDisabled={assets.length === 0}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.props}
        title={`${verb} ${formatCount(assets.length, 'item')}?`}
        message={message}
        confirmLabel={`${verb} ${formatNumber(assets.length)}`}
        isDestructive={decision === 'discard'}
        onConfirm={confirmDecision}
      >
        {excludedCountByReason.size > 0 && (
          <>
            <GroupLabel title="Left for you to check" />
            <ListGroup>
              {Array.from(excludedCountByReason, ([reason, count]) => (
                <ListRow
                  key={reason}
                  {...ROW_BY_EXCLUSION_REASON[reason]}
                  iconTone="warning"
                  value={formatNumber(count)}
                />
              ))}
            </ListGroup>
          </>
        )}
      </ConfirmSheet>
    </>
  );
}

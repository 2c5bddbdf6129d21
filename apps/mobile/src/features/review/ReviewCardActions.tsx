import { isPricedAsset, type Asset } from '@inventory/core';
import type { ReactElement } from 'react';
import { Button, ButtonRow, type Action } from '../../components';
import { useRootNavigation } from '../../navigation';
import { isPossibleReturn } from './reviewQueue';
import { useReviewActions } from './useReviewActions';

/** The last action is the main one. */
function useCardActions(asset: Asset): Action[] {
  const navigation = useRootNavigation();
  const { saveDecision, confirmReturn, denyReturn } = useReviewActions();
  const openForm = (): void =>
    navigation.navigate('AssetForm', { assetId: asset.id, isReview: true });
  const missingFieldName = asset.unitPriceMinor === null ? 'price' : 'date';
  const isAcceptable = isPricedAsset(asset);

  if (isPossibleReturn(asset)) {
    return [
      { label: 'No, I kept it', onPress: isAcceptable ? () => void denyReturn(asset) : openForm },
      { label: 'Yes, returned', onPress: () => void confirmReturn(asset) },
    ];
  }
  return [
    { label: 'Discard', onPress: () => void saveDecision([asset], 'discard') },
    { label: 'Edit', onPress: openForm },
    isAcceptable
      ? { label: 'Accept', onPress: () => void saveDecision([asset], 'accept') }
      : { label: `Add ${missingFieldName}`, onPress: openForm },
  ];
}

export function ReviewCardActions({ asset }: { asset: Asset }): ReactElement {
  const actions = useCardActions(asset);
  return (
    <ButtonRow>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          accessibilityLabel={`${action.label}, ${asset.name}`}
          variant={index === actions.length - 1 ? 'tonal' : 'neutral'}
          isCompact
        />
      ))}
    </ButtonRow>
  );
}

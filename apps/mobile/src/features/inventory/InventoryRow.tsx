import type { Asset } from '@inventory/core';
import { memo, type ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { useFormatters } from '../../formatting';
import { AssetRow } from '../assetRows/AssetRow';
import { formatValueCaption } from './formatValueCaption';
import type { InventoryEntry } from './inventoryEntries';
import { SwipeToDelete, type OpenSwipeableRef } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [
  { name: 'delete', label: 'Delete' },
  { name: 'select', label: 'Select' },
];

type InventoryRowProps = {
  entry: InventoryEntry;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  openSwipeableRef: OpenSwipeableRef;
  onToggle: (assetId: string) => void;
  onDelete: (asset: Asset) => void;
};

function UnmemoizedInventoryRow({
  entry,
  isFirst,
  isLast,
  isSelected,
  openSwipeableRef,
  onToggle,
  onDelete,
}: InventoryRowProps): ReactElement {
  const formatters = useFormatters();
  const { asset, purchase, value, currency } = entry;
  const isSelecting = isSelected !== undefined;
  const toggleRow = (): void => onToggle(asset.id);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') {
      onDelete(asset);
    } else if (nativeEvent.actionName === 'select') {
      toggleRow();
    }
  }

  const interactionProps = isSelecting
    ? { isChecked: isSelected, onPress: toggleRow }
    : {
        accessibilityActions: ACCESSIBILITY_ACTIONS,
        onAccessibilityAction: handleAccessibilityAction,
      };

  return (
    <SwipeToDelete
      recyclingKey={asset.id}
      isEnabled={!isSelecting}
      isFirst={isFirst}
      isLast={isLast}
      openSwipeableRef={openSwipeableRef}
      onDelete={() => onDelete(asset)}
    >
      <AssetRow
        {...interactionProps}
        asset={asset}
        purchase={purchase}
        amount={formatters.formatEstimate({ amountMinor: value.totalValueMinor, currency })}
        amountCaption={formatValueCaption(entry, formatters)}
        isFirst={isFirst}
        // Set in selection mode too. Otherwise releasing the long press would call `onPress`.
        onLongPress={toggleRow}
      />
    </SwipeToDelete>
  );
}

/** Every prop retains its identity between renders, so that an edit re-renders one row. */
export const InventoryRow = memo(UnmemoizedInventoryRow);

import type { Asset } from '@inventory/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useListContentStyle, useRefreshControl } from '../../components';
import { useSyncNow } from '../../sync';
import { DeleteAssetsSheet } from '../deletion/DeleteAssetsSheet';
import { ImportSkeleton } from '../gmail/ImportSkeleton';
import type { InventoryEntry } from './inventoryEntries';
import { InventoryListHeader } from './InventoryListHeader';
import { InventoryRow } from './InventoryRow';
import type { Selection } from './useSelection';

type InventoryListProps = {
  ref: Ref<FlashListRef<InventoryEntry>>;
  entries: readonly InventoryEntry[];
  selection: Selection;
  emptyState: ReactElement;
};

export function InventoryList({
  ref,
  entries,
  selection: { selectedIds, toggleId },
  emptyState,
}: InventoryListProps): ReactElement {
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(useSyncNow());
  const openSwipeableRef = useRef<SwipeableMethods>(null);
  const [assetToDelete, setAssetToDelete] = useState<Asset | null>(null);

  return (
    <>
      <FlashList
        ref={ref}
        data={entries}
        keyExtractor={({ asset }) => asset.id}
        renderItem={({ item: entry, index }) => (
          <InventoryRow
            entry={entry}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            isSelected={selectedIds?.has(entry.asset.id)}
            openSwipeableRef={openSwipeableRef}
            onToggle={toggleId}
            onDelete={setAssetToDelete}
          />
        )}
        ListHeaderComponent={entries.length > 0 ? <InventoryListHeader entries={entries} /> : null}
        ListFooterComponent={entries.length > 0 ? ImportSkeleton : null}
        ListEmptyComponent={emptyState}
        // The default would scroll to follow the top row when the sort order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
      <DeleteAssetsSheet
        isOpen={assetToDelete !== null}
        assets={assetToDelete ? [assetToDelete] : []}
        onClose={() => setAssetToDelete(null)}
      />
    </>
  );
}

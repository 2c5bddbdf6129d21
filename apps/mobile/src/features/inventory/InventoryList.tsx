import { sumMoney, type Asset } from '@inventory/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Freeze, useListContentStyle, useRefreshControl } from '../../components';
import { useCurrencyConversion, useSyncNow } from '../../sync';
import { DeleteAssetsSheet } from '../disposal/DeleteAssetsSheet';
import type { InventoryEntry } from './inventoryEntries';
import type { InventoryFilter } from './inventoryFilter';
import { InventoryListFooter } from './InventoryListFooter';
import { InventoryListHeader } from './InventoryListHeader';
import { InventoryRow } from './InventoryRow';
import type { Selection } from './useSelection';
import { useVisibleRowsFirst } from './useVisibleRowsFirst';

type InventoryListProps = {
  ref: Ref<FlashListRef<InventoryEntry>>;
  entries: readonly InventoryEntry[];
  /** The filter that `entries` match. */
  filter: InventoryFilter;
  selection: Selection;
  emptyState: ReactElement;
};

export function InventoryList({
  ref,
  entries,
  filter,
  selection: { selectedIds, toggleId },
  emptyState,
}: InventoryListProps): ReactElement {
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(useSyncNow());
  const { listProps, isRowDeferred } = useVisibleRowsFirst(filter);
  const openSwipeableRef = useRef<SwipeableMethods>(null);
  const [assetToDelete, setAssetToDelete] = useState<Asset | null>(null);
  const conversion = useCurrencyConversion();
  const totalValue = useMemo(
    () => sumMoney(entries, ({ value }) => value.totalValueMinor, conversion),
    [entries, conversion],
  );
  const hasEntries = entries.length > 0;

  return (
    <>
      <FlashList
        {...listProps}
        ref={ref}
        data={entries}
        keyExtractor={({ asset }) => asset.id}
        renderItem={({ item: entry, index }) => (
          <Freeze isFrozen={isRowDeferred(index)}>
            <InventoryRow
              entry={entry}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
              isSelected={selectedIds?.has(entry.asset.id)}
              openSwipeableRef={openSwipeableRef}
              onToggle={toggleId}
              onDelete={setAssetToDelete}
            />
          </Freeze>
        )}
        ListHeaderComponent={
          hasEntries ? (
            <InventoryListHeader assetCount={entries.length} totalValue={totalValue} />
          ) : null
        }
        ListFooterComponent={
          hasEntries ? <InventoryListFooter rateDate={totalValue.rateDate} /> : null
        }
        ListEmptyComponent={emptyState}
        // The default would scroll to follow the top row when the sort order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.content]}
      />
      <DeleteAssetsSheet
        isOpen={assetToDelete !== null}
        assets={assetToDelete ? [assetToDelete] : []}
        onClose={() => setAssetToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

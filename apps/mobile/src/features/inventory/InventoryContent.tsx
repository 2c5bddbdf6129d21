import type { Asset, Purchase } from '@inventory/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow, Screen, SearchField } from '../../components';
import { useToday } from '../../session';
import { useCurrencyConversion } from '../../sync';
import { createThemedStyles } from '../../theme';
import { FilterChips } from './FilterChips';
import { createEntryCache, type InventoryEntry } from './inventoryEntries';
import { EMPTY_FILTER, filterEntries, listRooms, type InventoryFilter } from './inventoryFilter';
import { InventoryHeader } from './InventoryHeader';
import { InventoryList } from './InventoryList';
import { sortEntries, type SortOrder } from './inventorySort';
import { NoResultsState } from './NoResultsState';
import { SelectionActions } from './SelectionActions';
import { SortChip } from './SortChip';
import { useSelection } from './useSelection';

type InventoryContentProps = {
  assets: readonly Asset[];
  purchaseById: ReadonlyMap<string, Purchase>;
};

function useEntries({ assets, purchaseById }: InventoryContentProps): InventoryEntry[] {
  const today = useToday();
  const conversion = useCurrencyConversion();
  const cache = useMemo(() => createEntryCache(today, conversion), [today, conversion]);
  return useMemo(() => cache.listEntries(assets, purchaseById), [cache, assets, purchaseById]);
}

export function InventoryContent(props: InventoryContentProps): ReactElement {
  const styles = useStyles();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sortOrder, setSortOrder] = useState<SortOrder>('highest_value');
  const selection = useSelection();
  const listRef = useRef<FlashListRef<InventoryEntry>>(null);
  useScrollToTop(listRef);

  const entries = useEntries(props);
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  const matchingEntries = useMemo(
    () => filterEntries(sortedEntries, filter),
    [sortedEntries, filter],
  );
  const rooms = useMemo(() => listRooms(entries, filter.rooms), [entries, filter.rooms]);
  const { selectedIds } = selection;
  const selectedAssets = selectedIds
    ? sortedEntries.map(({ asset }) => asset).filter(({ id }) => selectedIds.has(id))
    : [];

  function changeFilter(changes: Partial<InventoryFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <Screen isScrollable={false}>
      <InventoryHeader
        selection={selection}
        selectedCount={selectedAssets.length}
        matchingEntries={matchingEntries}
      />
      <View style={styles.controls}>
        <SearchField
          placeholder="Search items, shops or notes"
          value={filter.query}
          onChange={(query) => changeFilter({ query })}
        />
        <ChipRow>
          <SortChip value={sortOrder} onChange={setSortOrder} />
          <FilterChips filter={filter} rooms={rooms} onChange={changeFilter} />
        </ChipRow>
      </View>
      <InventoryList
        // A new sort order starts a new list, at the top.
        key={sortOrder}
        ref={listRef}
        entries={matchingEntries}
        filter={filter}
        selection={selection}
        emptyState={<NoResultsState filter={filter} onChange={changeFilter} />}
      />
      {selectedIds && <SelectionActions assets={selectedAssets} onEnd={selection.endSelection} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));

import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton, LargeTitleHeader, TextLink } from '../../components';
import { useFormatters } from '../../formatting';
import type { InventoryEntry } from './inventoryEntries';
import type { Selection } from './useSelection';

type InventoryHeaderProps = {
  selection: Selection;
  selectedCount: number;
  /** The entries that "Select all" selects. */
  matchingEntries: readonly InventoryEntry[];
};

export function InventoryHeader({
  selection: { selectedIds, selectIds, deselectAll, endSelection },
  selectedCount,
  matchingEntries,
}: InventoryHeaderProps): ReactElement {
  const { formatNumber } = useFormatters();

  if (!selectedIds) {
    const selectButton = (
      <IconButton
        icon={ListChecks}
        accessibilityLabel="Select items"
        onPress={() => selectIds([])}
      />
    );
    return <LargeTitleHeader title="Inventory" trailing={selectButton} />;
  }

  const matchingIds = matchingEntries.map(({ asset }) => asset.id);
  const isAllSelected = selectedCount > 0 && matchingIds.every((id) => selectedIds.has(id));
  return (
    <LargeTitleHeader
      title={`${formatNumber(selectedCount)} selected`}
      titleVariant="title"
      trailing={
        <>
          {isAllSelected ? (
            <TextLink label="Deselect all" onPress={deselectAll} />
          ) : (
            <TextLink label="Select all" onPress={() => selectIds(matchingIds)} />
          )}
          <IconButton icon={X} accessibilityLabel="Stop selecting" onPress={endSelection} />
        </>
      }
    />
  );
}

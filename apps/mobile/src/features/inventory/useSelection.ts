import { useCallback, useState } from 'react';
import { useDeviceServices } from '../../device/DeviceServicesContext';

export type Selection = {
  /** Null outside selection mode. An ID stays selected while a search or a filter hides its row. */
  selectedIds: ReadonlySet<string> | null;
  /** Adds `assetIds` to the selection, and enters selection mode. */
  selectIds: (assetIds: readonly string[]) => void;
  /** Enters selection mode too. Its identity is stable, because every row receives it. */
  toggleId: (assetId: string) => void;
  deselectAll: () => void;
  endSelection: () => void;
};

export function useSelection(): Selection {
  const { haptics } = useDeviceServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleId = useCallback(
    (assetId: string) => {
      haptics.playFeedback('selection');
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(assetId)) {
          nextIds.add(assetId);
        }
        return nextIds;
      });
    },
    [haptics],
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);

  return {
    selectedIds,
    selectIds: (assetIds) => setSelectedIds(new Set([...(selectedIds ?? []), ...assetIds])),
    toggleId,
    deselectAll: () => setSelectedIds(new Set()),
    endSelection,
  };
}

import { CATEGORY_LABELS, type Asset, type Category } from '@inventory/core';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Shapes from 'lucide-react-native/icons/shapes';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { CategorySheet, useSheet } from '../../components';
import { useFormatters } from '../../formatting';
import { useHardwareBack, useRootNavigation } from '../../navigation';
import { useCommitWithToast } from '../asset/useCommitWithToast';
import { BulkRemovalSheet } from '../disposal/BulkRemovalSheet';
import { DeleteAssetsSheet } from '../disposal/DeleteAssetsSheet';
import { RoomSheet } from './RoomSheet';
import { SelectionToolbar, type ToolbarAction } from './SelectionToolbar';

type SelectionActionsProps = {
  assets: Asset[];
  /** Ends selection mode. */
  onEnd: () => void;
};

export function SelectionActions({ assets, onEnd }: SelectionActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const commitWithToast = useCommitWithToast();
  const { formatCount } = useFormatters();
  const categorySheet = useSheet();
  const roomSheet = useSheet();
  const removeSheet = useSheet();
  const deleteSheet = useSheet();
  useHardwareBack(onEnd);
  const assetIds = assets.map(({ id }) => id);
  const countText = formatCount(assets.length, 'item');

  function changeCategory(category: Category): void {
    const message = `${countText} moved to ${CATEGORY_LABELS[category]}`;
    commitWithToast({ type: 'updateAssets', assetIds, changes: { category } }, message, onEnd);
  }

  function changeRoom(room: string | null): void {
    const message =
      room === null ? `Room cleared for ${countText}` : `${countText} moved to ${room}`;
    commitWithToast({ type: 'updateAssets', assetIds, changes: { room } }, message, onEnd);
  }

  function openExport(): void {
    navigation.navigate('Export', { scope: { type: 'selection', assetIds } });
  }

  const actions: ToolbarAction[] = [
    { label: 'Category', icon: Shapes, onPress: categorySheet.open },
    { label: 'Room', icon: DoorOpen, onPress: roomSheet.open },
    { label: 'Mark as', icon: Flag, onPress: removeSheet.open },
    { label: 'Export', icon: Share, onPress: openExport },
    { label: 'Delete', icon: Trash2, color: 'negative', onPress: deleteSheet.open },
  ];

  return (
    <>
      <SelectionToolbar actions={actions} isDisabled={assets.length === 0} />
      <CategorySheet
        {...categorySheet.props}
        title={`Category for ${countText}`}
        onChange={changeCategory}
      />
      <RoomSheet
        {...roomSheet.props}
        title={`Room for ${countText}`}

        onChange={changeRoom}
      />
      <BulkRemovalSheet {...removeSheet.props} assets={assets} onRemoved={onEnd} />
      <DeleteAssetsSheet {...deleteSheet.props} assets={assets} onDeleted={onEnd} />
    </>
  );
}

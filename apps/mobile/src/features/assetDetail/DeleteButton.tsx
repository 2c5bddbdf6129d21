import type { Asset } from '@inventory/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { IconButton, useSheet } from '../../components';
import { useRootNavigation } from '../../navigation';
import { DeleteAssetsSheet } from '../disposal/DeleteAssetsSheet';

export function DeleteButton({ asset }: { asset: Asset }): ReactElement {
  const navigation = useRootNavigation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon={Trash2} accessibilityLabel="Delete item" onPress={sheet.open} />
      <DeleteAssetsSheet {...sheet.props} assets={[asset]} onDeleted={() => navigation.goBack()} />
    </>
  );
}

import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useSheet } from '../../components';
import { OnlineRow } from '../online/OnlineRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountRow(): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <OnlineRow
        icon={Trash2}
        iconTone="negative"
        title="Delete account"
        titleColor="negative"
        accessory="none"
        onPress={sheet.open}
      />
      <DeleteAccountSheet {...sheet.props} />
    </>
  );
}

import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { TextField, TextLink, type SheetVisibilityProps } from '../../components';
import { useFormatters } from '../../formatting';
import { useRootNavigation } from '../../navigation';
import { useSessionManager } from '../../session';
import { useAccount, useAssets } from '../../sync';
import { ConfirmRequestSheet } from '../online/ConfirmRequestSheet';

const CONFIRMATION_WORD = 'DELETE';

function useDeletionMessage(): string {
  const { gmail } = useAccount();
  const { formatCount } = useFormatters();
  const assets = useAssets().data ?? [];
  const itemCount = assets.filter(({ status }) => status !== 'discarded').length;
  const removedData =
    itemCount > 0
      ? `${formatCount(itemCount, 'item')}, photos and receipts`
      : 'account and everything in it';
  const hasGmail = gmail.status === 'connected' || gmail.status === 'error';
  return `This removes your ${removedData}${hasGmail ? ', and disconnects Gmail' : ''}. It can’t be undone.`;
}

export function DeleteAccountSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const navigation = useRootNavigation();
  const { deleteAccount } = useSessionManager();
  const message = useDeletionMessage();
  const [typedWord, setTypedWord] = useState('');

  function handleClose(): void {
    setTypedWord('');
    onClose();
  }

  function openExport(): void {
    handleClose();
    navigation.navigate('Export', { format: 'zip' });
  }

  return (
    <ConfirmRequestSheet
      isOpen={isOpen}
      onClose={handleClose}
      icon={Trash2}
      title="Delete your account?"
      message={message}
      confirmLabel="Delete account"
      isDestructive
      isConfirmDisabled={typedWord.trim() !== CONFIRMATION_WORD}
      sendRequest={deleteAccount}
    >
      <TextLink label="Export first" onPress={openExport} />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        type="identifier"
        value={typedWord}
        onChange={setTypedWord}
      />
    </ConfirmRequestSheet>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useCopyText } from '../../device/useCopyText';
import { useRootNavigation } from '../../navigation';
import { useAccount } from '../../sync';
import { useGmailAddOption } from '../gmail/useGmailAddOption';

export type AddOption = { title: string; subtitle: string; icon: LucideIcon; onPress: () => void };

type AddOptions = { emptyStateOptions: AddOption[]; sheetOptions: AddOption[] };

/** Returns the ways to add items, in the order of the empty state and of the Add sheet. */
export function useAddOptions(): AddOptions {
  const navigation = useRootNavigation();
  const { forwardingAddress } = useAccount();
  const copyText = useCopyText();

  const gmailOption = useGmailAddOption();
  const forwardingOption: AddOption = {
    title: 'Copy forwarding address',
    subtitle: 'Forward any order confirmation',
    icon: AtSign,
    onPress: () => copyText(forwardingAddress),
  };
  const photoOption: AddOption = {
    title: 'Add by photo',
    subtitle: 'Snap an item or a paper receipt',
    icon: Camera,
    onPress: () => navigation.navigate('Capture'),
  };
  const manualOption: AddOption = {
    title: 'Add manually',
    subtitle: 'Just a name, a price and a date',
    icon: PencilLine,
    onPress: () => navigation.navigate('AssetForm'),
  };
  const importOption: AddOption = {
    title: 'Import a file',
    subtitle: 'Amazon orders or a spreadsheet',
    icon: FileUp,
    onPress: () => navigation.navigate('Import'),
  };

  return {
    emptyStateOptions: [gmailOption, forwardingOption, photoOption, manualOption],
    sheetOptions: [photoOption, manualOption, forwardingOption, importOption],
  };
}

import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { DetailRow } from '../../components';
import { useCopyText } from '../../device/useCopyText';

export function CopyableRow({ label, value }: { label: string; value: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <DetailRow
      label={label}
      value={value}
      actionIcon={Copy}
      accessibilityHint="Copies it"
      onPress={() => copyText(value)}
    />
  );
}

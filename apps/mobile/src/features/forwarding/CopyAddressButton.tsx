import Copy from 'lucide-react-native/icons/copy';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components';
import { useCopyText } from '../../device/useCopyText';
import { useAccount } from '../../sync';

type CopyAddressButtonProps = Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'isCompact'
>;

export function CopyAddressButton(buttonProps: CopyAddressButtonProps): ReactElement {
  const { forwardingAddress } = useAccount();
  const copyText = useCopyText();
  return <Button {...buttonProps} icon={Copy} onPress={() => copyText(forwardingAddress)} />;
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components';
import { useIsOffline } from '../../sync';

/** A Button whose action needs the server. Offline, it is disabled and says why. */
export function OnlineButton(buttonProps: ComponentProps<typeof Button>): ReactElement {
  const isOffline = useIsOffline();
  if (isOffline) {
    return <Button {...buttonProps} label="Needs connection" icon={CloudOff} isDisabled />;
  }
  return <Button {...buttonProps} />;
}

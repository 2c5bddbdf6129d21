import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getApiErrorMessage, isUnreachableError } from '../../api';
import { Banner } from '../../components';

export function RequestErrorBanner({ error }: { error: Error }): ReactElement {
  const icon = isUnreachableError(error) ? CloudOff : CircleAlert;
  return <Banner tone="negative" icon={icon} message={getApiErrorMessage(error)} />;
}

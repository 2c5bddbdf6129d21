import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getApiErrorMessage, isUnreachableError } from '../../api';
import { Banner } from '../../components';

type AuthErrorBannerProps = { error: Error; onRetry?: () => void };

export function AuthErrorBanner({ error, onRetry }: AuthErrorBannerProps): ReactElement {
  const action = onRetry && { label: 'Retry', onPress: onRetry };
  if (isUnreachableError(error)) {
    const message = 'Can’t sign in right now. Check your connection and try again.';
    return <Banner tone="negative" icon={CloudOff} message={message} action={action} />;
  }
  const message = getApiErrorMessage(error);
  return <Banner tone="negative" icon={CircleAlert} message={message} action={action} />;
}

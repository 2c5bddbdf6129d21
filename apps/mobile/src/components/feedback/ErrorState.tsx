import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title: string; message?: string; onRetry: () => unknown };

export function ErrorState({
  title,
  message = 'Nothing has been lost. Try again in a moment.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CircleAlert} tone="negative" title={title} message={message}>
      <Button label="Try again" icon={RotateCw} variant="tonal" onPress={() => void onRetry()} />
    </EmptyState>
  );
}

import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';
import type { Action } from '../buttons/action';
import { ToastPill, type ToastPillProps } from './ToastPill';

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 6000;

function presentToast({ message, isError, action }: ToastPillProps): void {
  const dismissingAction = action && {
    ...action,
    onPress: () => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(
    <ToastPill message={message} isError={isError} action={dismissingAction} />,
    { duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS },
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, action?: Action): void {
  presentToast({ message, isError: false, action });
}

export function showErrorToast(message: string, action?: Action): void {
  presentToast({ message, isError: true, action });
}

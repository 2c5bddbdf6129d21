import { MIN_PASSWORD_LENGTH } from '@inventory/core';
import { showToast } from '../../components';

export type PasswordFormProps = {
  isSendingCode: boolean;
  onSendCode: () => void;
};

export const NEW_PASSWORD_FIELD_PROPS = {
  label: 'New password',
  type: 'newPassword',
  placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
} as const;

export function showPasswordSavedToast(): void {
  showToast('Password saved');
}

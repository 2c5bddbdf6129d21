import { MAX_PASSWORD_LENGTH, type SetPasswordRequest } from '@inventory/core';
import { useMutation } from '@tanstack/react-query';
import Joi from 'joi';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { hasApiErrorCode } from '../../api';
import { Button, ScreenHeading, TextField } from '../../components';
import { ControlledField, newPasswordSchema, useSchemaForm } from '../../forms';
import { useRootNavigation } from '../../navigation';
import { useApiClient } from '../../session';
import { useAccount, useSyncNow } from '../../sync';
import { RequestErrorBanner } from '../online/RequestErrorBanner';
import {
  NEW_PASSWORD_FIELD_PROPS,
  showPasswordSavedToast,
  type PasswordFormProps,
} from './passwordForm';
import { PasswordFormLayout } from './PasswordFormLayout';

const firstPasswordSchema = Joi.object<SetPasswordRequest>({
  currentPassword: Joi.any().strip(),
  newPassword: newPasswordSchema,
});
const changedPasswordSchema = firstPasswordSchema.keys({
  currentPassword: Joi.string()
    .max(MAX_PASSWORD_LENGTH)
    .messages({ 'string.empty': 'Enter your current password.' }),
});

export function SetPasswordForm({ isSendingCode, onSendCode }: PasswordFormProps): ReactElement {
  // Fixed at mount, so that saving a first password adds no field while the screen closes.
  const [hasPassword] = useState(useAccount().hasPassword);
  const navigation = useRootNavigation();
  const apiClient = useApiClient();
  const syncNow = useSyncNow();
  const form = useSchemaForm<Required<SetPasswordRequest>, SetPasswordRequest>(
    hasPassword ? changedPasswordSchema : firstPasswordSchema,
    { currentPassword: '', newPassword: '' },
  );
  const setPassword = useMutation({
    mutationFn: async (json: SetPasswordRequest) => {
      await apiClient.sendRequest({ method: 'PUT', path: '/account/password', json });
      await syncNow();
    },
    onSuccess: showPasswordSavedToast,
    onError: (error) => {
      if (hasApiErrorCode(error, 'wrong_credentials')) {
        const message = 'That isn’t your current password.';
        form.setError('currentPassword', { message }, { shouldFocus: true });
      }
    },
  });
  const submitForm = form.handleSubmit((request) => {
    if (!setPassword.isPending) {
      setPassword.mutate(request, { onSuccess: () => navigation.goBack() });
    }
  });
  const handleSave = (): void => void submitForm();

  return (
    <PasswordFormLayout isSaving={setPassword.isPending} onSave={handleSave}>
      <ScreenHeading icon={KeyRound} title={hasPassword ? 'Change password' : 'Set a password'}>
        Your other devices will be signed out. You can always sign in with an emailed code too.
      </ScreenHeading>
      {hasPassword && (
        <ControlledField
          form={form}
          name="currentPassword"
          render={(field) => (
            <TextField
              {...field}
              label="Current password"
              type="password"
              onNext={() => form.setFocus('newPassword')}
            />
          )}
        />
      )}
      <ControlledField
        form={form}
        name="newPassword"
        render={(field) => (
          <TextField {...field} {...NEW_PASSWORD_FIELD_PROPS} onSubmitEditing={handleSave} />
        )}
      />
      {setPassword.error && !hasApiErrorCode(setPassword.error, 'wrong_credentials') && (
        <RequestErrorBanner error={setPassword.error} />
      )}
      {hasPassword && (
        <Button
          label="Forgot your current password?"
          variant="text"
          isLoading={isSendingCode}
          onPress={onSendCode}
        />
      )}
    </PasswordFormLayout>
  );
}

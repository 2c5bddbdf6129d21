import { SIGN_IN_CODE_LENGTH } from '@inventory/core';
import Joi from 'joi';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { getApiErrorMessage, hasApiErrorCode } from '../../api';
import { CodeField, ScreenHeading, TextField } from '../../components';
import { ControlledField, newPasswordSchema, useSchemaForm } from '../../forms';
import { useAccount } from '../../sync';
import { useCodeSignIn } from '../auth/authRequests';
import { ResendCodeButton } from '../auth/ResendCodeButton';
import { RequestErrorBanner } from '../online/RequestErrorBanner';
import {
  NEW_PASSWORD_FIELD_PROPS,
  showPasswordSavedToast,
  type PasswordFormProps,
} from './passwordForm';
import { PasswordFormLayout } from './PasswordFormLayout';

type ResetValues = { code: string; newPassword: string };

const INCOMPLETE_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;

const resetSchema = Joi.object<ResetValues>({
  code: Joi.string().length(SIGN_IN_CODE_LENGTH).messages({
    'string.empty': INCOMPLETE_CODE_MESSAGE,
    'string.length': INCOMPLETE_CODE_MESSAGE,
  }),
  newPassword: newPasswordSchema,
});

function isCodeError(error: Error): boolean {
  return hasApiErrorCode(error, 'wrong_code', 'expired_code');
}

/** The code starts a new session, which opens on Home. The device retains its rows and outbox. */
export function ResetPasswordForm({
  challengeId,
  isSendingCode,
  onSendCode,
}: PasswordFormProps & { challengeId: string }): ReactElement {
  const { email, settings } = useAccount();
  const codeSignIn = useCodeSignIn();
  const form = useSchemaForm<ResetValues>(resetSchema, { code: '', newPassword: '' });

  function showCodeError(error: Error): void {
    if (isCodeError(error)) {
      form.setError('code', { message: getApiErrorMessage(error) }, { shouldFocus: true });
    }
  }

  const submitForm = form.handleSubmit((values) => {
    if (!codeSignIn.isPending) {
      const { homeCurrency, timeZone } = settings;
      const request = { ...values, challengeId, homeCurrency, timeZone };
      codeSignIn.mutateAsync(request).then(showPasswordSavedToast, showCodeError);
    }
  });
  const handleSave = (): void => void submitForm();

  return (
    <PasswordFormLayout isSaving={codeSignIn.isPending} onSave={handleSave}>
      <ScreenHeading icon={MailCheck} title="Check your email">
        Enter the code we sent to {email}, then choose a new password.
      </ScreenHeading>
      <ControlledField
        form={form}
        name="code"
        render={(field) => (
          <CodeField
            {...field}
            label="Code"
            autoFocus
            onComplete={() => form.setFocus('newPassword')}
          />
        )}
      />
      <ControlledField
        form={form}
        name="newPassword"
        render={(field) => (
          <TextField {...field} {...NEW_PASSWORD_FIELD_PROPS} onSubmitEditing={handleSave} />
        )}
      />
      {codeSignIn.error && !isCodeError(codeSignIn.error) && (
        <RequestErrorBanner error={codeSignIn.error} />
      )}
      <ResendCodeButton key={challengeId} isLoading={isSendingCode} onPress={onSendCode} />
    </PasswordFormLayout>
  );
}

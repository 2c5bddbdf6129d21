import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getApiErrorMessage } from '../../api';
import { showErrorToast } from '../../components';
import { useApiClient } from '../../session';
import { useAccount } from '../../sync';
import { requestCode } from '../auth/authRequests';
import { ResetPasswordForm } from './ResetPasswordForm';
import { SetPasswordForm } from './SetPasswordForm';

/** Sets the password. An emailed code replaces the current password when that is forgotten. */
export function PasswordScreen(): ReactElement {
  const { email } = useAccount();
  const apiClient = useApiClient();
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const sendCode = useMutation({
    mutationFn: () => requestCode(apiClient, { email, purpose: 'reset_password' }),
    onSuccess: (response) => setChallengeId(response.challengeId),
    onError: (error) => showErrorToast(getApiErrorMessage(error)),
  });

  const formProps = {
    isSendingCode: sendCode.isPending,
    onSendCode: () => sendCode.mutate(),
  };
  if (challengeId === null) {
    return <SetPasswordForm {...formProps} />;
  }
  return <ResetPasswordForm {...formProps} challengeId={challengeId} />;
}

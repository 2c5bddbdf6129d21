import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Button, NavigationHeader, Screen, ScreenHeading } from '../../components';
import { useSchemaForm } from '../../forms';
import { AuthErrorBanner } from './AuthErrorBanner';
import { useSendCode } from './authRequests';
import type { AuthScreenProps } from './authRoutes';
import { CredentialFields, newCredentialsSchema, type CredentialValues } from './CredentialFields';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const initialValues = { email: route.params.email, password: '' };
  const form = useSchemaForm<CredentialValues>(newCredentialsSchema, initialValues);
  const sendCode = useSendCode();

  const submitForm = form.handleSubmit(({ email, password }) => {
    if (!sendCode.isPending) {
      sendCode.mutate({ email, purpose: 'reset_password', newPassword: password });
    }
  });

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <>
          {sendCode.error && <AuthErrorBanner error={sendCode.error} />}
          <Button
            label="Send code"
            isLoading={sendCode.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ScreenHeading icon={KeyRound} title="Reset password">
        Choose a new one, and we’ll email you a code to confirm it. Your other devices will be
        signed out.
      </ScreenHeading>
      <CredentialFields
        form={form}
        passwordLabel="New password"
        isNewPassword
        onSubmit={() => void submitForm()}
      />
    </Screen>
  );
}

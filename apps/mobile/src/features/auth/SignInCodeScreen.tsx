import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@inventory/core';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { ApiError, getApiErrorMessage, hasApiErrorCode } from '../../api';
import { CodeField, NavigationHeader, Screen, ScreenHeading, Text } from '../../components';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { AuthErrorBanner } from './AuthErrorBanner';
import { useCodeSignIn, useSendCode } from './authRequests';
import type { AuthScreenProps, AuthStackParamList } from './authRoutes';
import { ResendCodeButton } from './ResendCodeButton';

/** Returns the user's text when the server refused the code, and undefined for any other error. */
function getCodeErrorMessage(error: unknown): string | undefined {
  // Without a delay, the limit applies to this code only and waiting does not lift it.
  if (error instanceof ApiError && error.code === 'too_many_attempts' && !error.retryAfterSeconds) {
    return 'Too many attempts. Send a new code to try again.';
  }
  const isRefusal = hasApiErrorCode(error, 'wrong_code', 'expired_code', 'too_many_attempts');
  return isRefusal ? getApiErrorMessage(error) : undefined;
}

function CodeForm(challenge: AuthStackParamList['SignInCode']): ReactElement {
  const { challengeId, newPassword } = challenge;
  const { getRegionalSettings, haptics } = useDeviceServices();
  const [code, setCode] = useState('');
  const codeSignIn = useCodeSignIn();
  const sendCode = useSendCode();
  const codeErrorMessage = getCodeErrorMessage(codeSignIn.error);

  function clearRefusedCode(error: Error): void {
    if (getCodeErrorMessage(error)) {
      haptics.playFeedback('warning');
      setCode('');
    }
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    codeSignIn.reset();
  }

  function submitCode(completeCode: string): void {
    const { currency, timeZone } = getRegionalSettings();
    codeSignIn.mutate(
      { challengeId, code: completeCode, newPassword, homeCurrency: currency, timeZone },
      { onError: clearRefusedCode },
    );
  }

  return (
    <>
      <CodeField
        label="Sign-in code"
        value={code}
        error={codeErrorMessage}
        hint={codeSignIn.isPending ? 'Checking…' : undefined}
        autoFocus
        onChange={changeCode}
        onComplete={submitCode}
      />
      {codeSignIn.error && !codeErrorMessage && (
        <AuthErrorBanner error={codeSignIn.error} onRetry={() => submitCode(code)} />
      )}
      <ResendCodeButton isLoading={sendCode.isPending} onPress={() => sendCode.mutate(challenge)} />
      {sendCode.error && <AuthErrorBanner error={sendCode.error} />}
    </>
  );
}

export function SignInCodeScreen({ route }: AuthScreenProps<'SignInCode'>): ReactElement {
  const { email, challengeId } = route.params;
  return (
    <Screen header={<NavigationHeader />}>
      <ScreenHeading icon={MailCheck} title="Check your email">
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{' '}
        <Text variant="bodyStrong">{email}</Text>. It works for {SIGN_IN_CODE_LIFETIME_MINUTES}{' '}
        minutes.
      </ScreenHeading>
      {/* A new challenge resets the field, its error and the countdown. */}
      <CodeForm key={challengeId} {...route.params} />
    </Screen>
  );
}

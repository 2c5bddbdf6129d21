import Joi from 'joi';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getApiErrorMessage, hasApiErrorCode } from '../../api';
import { Button, Screen, SegmentedControl, TextLink } from '../../components';
import { emailTextSchema, useSchemaForm } from '../../forms';
import { createThemedStyles } from '../../theme';
import { AuthErrorBanner } from './AuthErrorBanner';
import { usePasswordSignIn, useSendCode } from './authRequests';
import type { AuthScreenProps } from './authRoutes';
import {
  CredentialFields,
  existingCredentialsSchema,
  newCredentialsSchema,
  type CredentialValues,
} from './CredentialFields';
import { SignOutBanner } from './SignOutBanner';
import { WelcomeHero } from './WelcomeHero';

const MODE_OPTIONS = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'Create account' },
];

export function WelcomeScreen({ navigation, route }: AuthScreenProps<'Welcome'>): ReactElement {
  const { notice } = route.params;
  const styles = useStyles();
  const [isSignUp, setIsSignUp] = useState(false);
  const [bannerError, setBannerError] = useState<Error | null>(null);
  const schema = isSignUp ? newCredentialsSchema : existingCredentialsSchema;
  const form = useSchemaForm<CredentialValues>(schema, { email: '', password: '' });
  const passwordSignIn = usePasswordSignIn();
  const sendCode = useSendCode();
  const isPending = passwordSignIn.isPending || sendCode.isPending;

  function showError(error: Error): void {
    if (hasApiErrorCode(error, 'wrong_credentials')) {
      form.setError('password', { message: getApiErrorMessage(error) }, { shouldFocus: true });
    } else {
      setBannerError(error);
    }
  }

  function clearErrors(): void {
    form.clearErrors();
    setBannerError(null);
  }

  function selectMode(isSignUpSelected: boolean): void {
    setIsSignUp(isSignUpSelected);
    clearErrors();
  }

  const submitForm = form.handleSubmit(({ email, password }) => {
    if (isPending) {
      return;
    }
    clearErrors();
    if (isSignUp) {
      sendCode.mutate({ email, purpose: 'sign_up', newPassword: password }, { onError: showError });
    } else {
      passwordSignIn.mutate({ email, password }, { onError: showError });
    }
  });

  async function sendSignInCode(): Promise<void> {
    clearErrors();
    if (!isPending && (await form.trigger('email', { shouldFocus: true }))) {
      const email = Joi.attempt(form.getValues('email'), emailTextSchema);
      sendCode.mutate({ email, purpose: 'sign_in' }, { onError: showError });
    }
  }

  return (
    <Screen hero={<WelcomeHero />}>
      {notice && <SignOutBanner {...notice} />}
      <SegmentedControl options={MODE_OPTIONS} value={isSignUp} onChange={selectMode} />
      <CredentialFields
        form={form}
        passwordLabel="Password"
        isNewPassword={isSignUp}
        onSubmit={() => void submitForm()}
      />
      {bannerError && <AuthErrorBanner error={bannerError} />}
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        isLoading={isPending}
        onPress={() => void submitForm()}
        style={styles.submitButton}
      />
      <View style={styles.links}>
        <TextLink label="Email me a code instead" onPress={() => void sendSignInCode()} />
        {!isSignUp && (
          <TextLink
            label="Forgot password?"
            color="textSecondary"
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  submitButton: { marginTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.xl,
  },
}));

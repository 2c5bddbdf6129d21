import type {
  CodeSignInRequest,
  PasswordSignInRequest,
  SendCodeRequest,
  SendCodeResponse,
  SignInResponse,
} from '@inventory/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../../api';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useSessionManager } from '../../session';
import type { AuthStackParamList, CodeRequest } from './authRoutes';

type AuthRequest<Variables> = UseMutationResult<void, Error, Variables>;

function useSignIn<Request>(path: string): AuthRequest<Request> {
  const apiClient = createApiClient(useDeviceServices());
  const { signIn } = useSessionManager();
  return useMutation({
    mutationFn: async (json: Request) => {
      await signIn(await apiClient.requestJson<SignInResponse>({ method: 'POST', path, json }));
    },
  });
}

export function usePasswordSignIn(): AuthRequest<PasswordSignInRequest> {
  return useSignIn('/auth/password-sign-in');
}

export function useCodeSignIn(): AuthRequest<CodeSignInRequest> {
  return useSignIn('/auth/code-sign-in');
}

export function requestCode(
  apiClient: ApiClient,
  json: SendCodeRequest,
): Promise<SendCodeResponse> {
  return apiClient.requestJson({ method: 'POST', path: '/auth/codes', json });
}

/** Emails a code, then opens the code screen, or updates its challenge if it is already open. */
export function useSendCode(): AuthRequest<CodeRequest> {
  const apiClient = createApiClient(useDeviceServices());
  const navigation = useNavigation<NativeStackNavigationProp<AuthStackParamList>>();
  return useMutation({
    mutationFn: async ({ email, purpose, newPassword }: CodeRequest) => {
      const { challengeId } = await requestCode(apiClient, { email, purpose });
      navigation.navigate('SignInCode', { email, purpose, newPassword, challengeId });
    },
  });
}

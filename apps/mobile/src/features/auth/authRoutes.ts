import type { SendCodeRequest, SendCodeResponse } from '@inventory/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SignOutNotice } from '../../session/sessionManager';

/** `newPassword` stays on the device until it is sent with the code. */
export type CodeRequest = SendCodeRequest & { newPassword?: string };

export type AuthStackParamList = {
  Welcome: { notice: SignOutNotice | null };
  ResetPassword: { email: string };
  SignInCode: CodeRequest & SendCodeResponse;
};

export type AuthScreenProps<RouteName extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  RouteName
>;

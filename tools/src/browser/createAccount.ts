import type { SignInResponse } from '@inventory/core';
import type { DevServer } from '@inventory/dev-server/devServer';
import { signInUser } from '@inventory/server/test';

/** Signs up `email` with an empty inventory, USD as the home currency and UTC as the time zone. */
export async function createAccount(server: DevServer, email: string): Promise<SignInResponse> {
  const { apiUrl, getLatestCode } = server;
  const { token, account } = await signInUser({ url: apiUrl, getLatestCode }, { email });
  return { token, account };
}

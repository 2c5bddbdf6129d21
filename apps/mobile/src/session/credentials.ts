import type { SecureStore } from '../device/deviceServices';

const CREDENTIALS_KEY = 'credentials';

export type Credentials = { userId: string; token: string };

export async function readCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const json = await secureStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function saveCredentials(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  return secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(CREDENTIALS_KEY);
}

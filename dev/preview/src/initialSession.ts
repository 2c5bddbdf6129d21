import type { DeviceServices } from '@inventory/mobile/src/device/deviceServices';
import { readCredentials, saveCredentials } from '@inventory/mobile/src/session/credentials';
import { openOrCreateReplica } from '@inventory/mobile/src/session/userSession';
import { getDeviceState } from './deviceState';

/** Stores the replica and credentials of `initialSession`, so that a scenario can skip sign-in. */
export async function storeInitialSession(services: DeviceServices): Promise<void> {
  const { initialSession } = getDeviceState();
  if (!initialSession || (await readCredentials(services.secureStore))) {
    return;
  }
  const { token, account } = initialSession;
  const replica = await openOrCreateReplica(services, account);
  await replica.close();
  await saveCredentials(services.secureStore, { userId: account.userId, token });
}

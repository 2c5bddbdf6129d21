import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { startSyncScheduler } from '../sync/syncScheduler';
import { startUploadScheduler } from '../uploads/uploadScheduler';
import { UserSessionContext } from './sessionContexts';
import { saveDeviceTimeZone, type UserSession } from './userSession';

type UserSessionProviderProps = { session: UserSession; children: ReactNode };

/** Provides `session` to the hooks, and syncs it for as long as the provider is mounted. */
export function UserSessionProvider({ session, children }: UserSessionProviderProps): ReactElement {
  const services = useDeviceServices();
  const { replica, syncEngine, uploader } = session;

  useEffect(() => {
    void saveDeviceTimeZone(services, replica);
    return startSyncScheduler(services, replica, syncEngine);
  }, [services, replica, syncEngine]);

  useEffect(
    () => startUploadScheduler(replica, syncEngine, uploader),
    [replica, syncEngine, uploader],
  );

  return (
    <UserSessionContext value={session}>
      <QueryClientProvider client={replica.queryClient}>{children}</QueryClientProvider>
    </UserSessionContext>
  );
}

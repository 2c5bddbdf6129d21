import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { UiProvider } from './components';
import type { DeviceServices } from './device/deviceServices';
import { DeviceServicesContext } from './device/DeviceServicesContext';
import { AuthNavigator } from './features/auth/AuthNavigator';
import { ErrorBoundary } from './features/recovery/ErrorBoundary';
import { RecoveryScreen } from './features/recovery/RecoveryScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionManagerContext, useSessionManager } from './session/sessionContexts';
import { createSessionManager, type SessionState } from './session/sessionManager';
import { useAppearance } from './session/useAppearance';
import { UserSessionProvider } from './session/UserSessionProvider';
import { useAppFonts } from './theme';

function SessionScreens({ sessionState }: { sessionState: SessionState }): ReactElement | null {
  const { restoreSession } = useSessionManager();
  switch (sessionState.status) {
    case 'loading':
      return null;
    case 'error':
      return <RecoveryScreen onRetry={restoreSession} />;
    case 'signedOut':
      return <AuthNavigator notice={sessionState.notice} />;
    case 'signedIn':
      return (
        <UserSessionProvider key={sessionState.session.id} session={sessionState.session}>
          <RootNavigator />
        </UserSessionProvider>
      );
  }
}

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [sessionManager] = useState(() => createSessionManager(services));
  const sessionState = useStore(sessionManager.stateStore);
  const appearance = useAppearance(sessionState);
  const hasLoadedFonts = useAppFonts();
  const isReady = hasLoadedFonts && sessionState.status !== 'loading';

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.close();
  }, [sessionManager]);

  useEffect(() => {
    services.systemAppearance.setAppearance(appearance);
  }, [appearance, services]);

  useEffect(() => {
    if (isReady) {
      services.splashScreen.hide();
    }
  }, [isReady, services]);

  return (
    <DeviceServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <UiProvider appearance={appearance}>
          <ErrorBoundary>{isReady && <SessionScreens sessionState={sessionState} />}</ErrorBoundary>
        </UiProvider>
      </SessionManagerContext>
    </DeviceServicesContext>
  );
}

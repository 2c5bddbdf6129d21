import { App } from '@inventory/mobile/src/App';
import { registerRootComponent } from 'expo';
import { forwardAppUrl, isAppUrl } from './src/browserLinks';
import { createPreviewServices } from './src/createPreviewServices';
import { storeInitialSession } from './src/initialSession';
import { ignoreClicksAfterDrags, retainCoveredScreenLayout } from './src/phoneBehavior';

async function startApp(): Promise<void> {
  retainCoveredScreenLayout();
  ignoreClicksAfterDrags();
  const services = createPreviewServices();
  await storeInitialSession(services);
  registerRootComponent(() => <App services={services} />);
}

if (isAppUrl(location.href)) {
  forwardAppUrl(location.href);
} else {
  void startApp();
}

import { App } from '@inventory/mobile/src/App';
import { registerRootComponent } from 'expo';
import { forwardAppUrl, isAppUrl } from './src/browserLinks';
import { createPreviewServices } from './src/createPreviewServices';

if (isAppUrl(location.href)) {
  forwardAppUrl(location.href);
} else {
  const services = createPreviewServices();
  registerRootComponent(() => <App services={services} />);
}

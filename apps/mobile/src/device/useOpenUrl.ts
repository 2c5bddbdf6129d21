import { showErrorToast } from '../components';
import { useDeviceServices } from './DeviceServicesContext';

/** Returns a function that opens a URL outside the app, and shows a toast if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useDeviceServices();
  return (url) => {
    links.openUrl(url).catch(() => showErrorToast('That link couldn’t be opened. Try again.'));
  };
}

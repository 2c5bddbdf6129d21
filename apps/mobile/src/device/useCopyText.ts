import { showErrorToast, showToast } from '../components';
import { useDeviceServices } from './DeviceServicesContext';

/** Returns a function that copies text, and confirms it with a haptic and a toast. */
export function useCopyText(): (text: string) => void {
  const { clipboard, haptics } = useDeviceServices();

  async function copyText(text: string): Promise<void> {
    try {
      await clipboard.copyText(text);
    } catch {
      showErrorToast('That couldn’t be copied. Try again.');
      return;
    }
    haptics.playFeedback('light');
    showToast('Copied');
  }

  return (text) => void copyText(text);
}

import type { ScenarioContext } from './scenario';

/** Restarts the app with unreadable purchases, and opens a screen that needs them. */
export async function openWithFailingQuery(
  { setDeviceState, launchApp, tapControl }: ScenarioContext,
  controlName: string,
): Promise<void> {
  await setDeviceState({ failingQueryPattern: 'document from purchases' });
  await launchApp();
  await tapControl(controlName);
}

/** Moves a screen from its error state to its loading state, and keeps it there. */
export async function retryWithStalledQuery({
  page,
  waitForText,
  setDeviceState,
  tapControl,
}: ScenarioContext): Promise<void> {
  await waitForText('Try again');
  await setDeviceState({ stalledQueryPattern: 'document from' });
  await tapControl('Try again');
  await page.getByRole('progressbar', { name: /^Loading/ }).waitFor();
}

import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { App } from '../src/App';
import { createFakeDevice } from './fakes/fakeDevice';
import { signInHeadlessClient } from './headlessClient';
import { callTestServer } from './server/callTestServer';
import { createTestUser } from './testUser';

// Longer than the sync interval, so that `findBy` queries also find what the next sync pulls.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // The app updates on real timers and real responses, which no `act` scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  // The timer of a visible toast would keep Jest from exiting.
  act(() => void toast.dismiss());
});

/** Returns a fake device that reaches the test server. `options` are those of `createFakeDevice`. */
export async function createTestDevice(options = {}) {
  return createFakeDevice({ apiUrl: await callTestServer('getApiUrl'), ...options });
}

/** Launches the app with the data that `device` has stored, and waits for its first screen. */
export async function renderApp(device) {
  render(<App services={device.services} />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
}

export async function restartApp(device) {
  screen.unmount();
  await renderApp(device);
}

/**
 * Launches the app for a new user whose first sync is complete.
 * @param options - `device` from `createTestDevice`, and the options of `createTestUser`.
 */
export async function renderSignedInApp({ device = null, ...userOptions } = {}) {
  const testDevice = device ?? (await createTestDevice());
  const { currency, timeZone } = testDevice.services.getRegionalSettings();
  const account = await createTestUser({ homeCurrency: currency, timeZone, ...userOptions });
  const client = await signInHeadlessClient(account, testDevice);
  await client.close();
  await renderApp(testDevice);
  return { account, device: testDevice };
}

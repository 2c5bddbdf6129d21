import { setTimeout } from 'node:timers/promises';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { App } from '../src/App';
import { createFakeDevice } from './fakes/fakeDevice';
import { signInHeadlessClient } from './headlessClient';
import { callTestServer } from './server/callTestServer';
import { createTestUser } from './testUser';

const TOAST_OVERLAY_DURATION_MS = 300;

// Covers the sync interval, and Jest transforming the modules that a screen loads on first use.
configure({ asyncUtilTimeout: 60_000 });

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => {
  // The app updates on real timers and real responses, which no `act` scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  // The timer of a visible toast would keep Jest from exiting.
  act(() => void toast.dismiss());
});

// Dismissing starts one more timer, which cannot be cancelled.
afterAll(() => setTimeout(TOAST_OVERLAY_DURATION_MS));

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

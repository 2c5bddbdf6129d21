import type { Notifications } from '@inventory/mobile/src/device/deviceServices';
import { createFakePermission } from './fakePermission';
import { subscribeToEvents } from './subscribeToEvents';

/** Shows nothing. `dispatchEvent(new Event('notificationtap'))` in the console simulates a tap. */
export const fakeNotifications: Notifications = {
  permission: createFakePermission('notificationPermission'),
  scheduleWeekly: () => Promise.resolve(),
  cancelWeekly: () => Promise.resolve(),
  subscribeToTaps: (listener) => subscribeToEvents(window, ['notificationtap'], listener),
};

import { createFakePermission } from './fakePermission';
import { createLaunchEvents } from './listeners';

export function createFakeNotifications() {
  const { permission, setStatus } = createFakePermission('undetermined');
  const taps = createLaunchEvents();
  let scheduledNotification = null;
  return {
    services: {
      notifications: {
        permission,
        async scheduleWeekly(notification) {
          scheduledNotification = notification;
        },
        async cancelWeekly() {
          scheduledNotification = null;
        },
        subscribeToTaps: taps.subscribe,
      },
    },
    controls: {
      setNotificationPermission: setStatus,
      getScheduledNotification: () => scheduledNotification,
      /** Call it before rendering the app for a cold start. */
      tapNotification: () => taps.emit(),
    },
  };
}

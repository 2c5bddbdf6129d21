import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import { updateNotificationSchedule } from './notificationSchedule';
import { WEEKDAY_OPTIONS } from './weekdays';

test.each([
  ['Monday', 1],
  ['Tuesday', 2],
  ['Wednesday', 3],
  ['Thursday', 4],
  ['Friday', 5],
  ['Saturday', 6],
  ['Sunday', 7],
])('selecting %s schedules ISO weekday %i', async (weekdayName, expectedWeekday) => {
  const { services, controls } = createFakeNotifications();
  const recapWeekday = WEEKDAY_OPTIONS.find(({ label }) => label === weekdayName).value;

  await updateNotificationSchedule(
    services.notifications,
    { isRecapEnabled: true, recapWeekday },
    'granted',
  );

  expect(controls.getScheduledNotification().isoWeekday).toBe(expectedWeekday);
});

test('disabling the recap cancels the notification', async () => {
  const { services, controls } = createFakeNotifications();
  await services.notifications.scheduleWeekly({ isoWeekday: 1 });

  await updateNotificationSchedule(services.notifications, { isRecapEnabled: false }, 'granted');

  expect(controls.getScheduledNotification()).toBeNull();
});

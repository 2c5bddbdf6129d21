import type { Settings } from '@inventory/core';
import type { Notifications, PermissionStatus } from '../../device/deviceServices';

export function updateNotificationSchedule(
  notifications: Notifications,
  { isRecapEnabled, recapWeekday }: Pick<Settings, 'isRecapEnabled' | 'recapWeekday'>,
  permissionStatus: PermissionStatus,
): Promise<void> {
  if (!isRecapEnabled || permissionStatus !== 'granted') {
    return notifications.cancelWeekly();
  }
  return notifications.scheduleWeekly({
    isoWeekday: recapWeekday,
    title: 'Your weekly recap is ready',
    body: 'See what’s new, and what your things are worth now.',
  });
}

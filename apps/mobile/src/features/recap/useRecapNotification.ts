import { useEffect } from 'react';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { usePermission } from '../../device/usePermission';
import { useRootNavigation } from '../../navigation';
import { useAccount } from '../../sync';
import { updateNotificationSchedule } from './notificationSchedule';

/** Makes the weekly notification follow the synced settings, and opens the recap on a tap. */
export function useRecapNotification(): void {
  const { notifications } = useDeviceServices();
  const navigation = useRootNavigation();
  const { isRecapEnabled, recapWeekday, timeZone } = useAccount().settings;
  const { status } = usePermission('notifications');

  // Android fixes the next instant when scheduling, so a new timeZone needs a new schedule.
  useEffect(() => {
    if (status !== undefined) {
      updateNotificationSchedule(notifications, { isRecapEnabled, recapWeekday }, status).catch(
        (error: unknown) => console.error('Failed to schedule the recap notification', error),
      );
    }
  }, [notifications, isRecapEnabled, recapWeekday, status, timeZone]);

  useEffect(
    () => notifications.subscribeToTaps(() => navigation.navigate('Recap')),
    [notifications, navigation],
  );
}

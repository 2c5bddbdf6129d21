import * as ExpoNotifications from 'expo-notifications';
import type {
  Notifications,
  PermissionStatus,
  Unsubscribe,
  WeeklyNotification,
} from '../deviceServices';
import { convertToTriggerWeekday } from './triggerWeekday';

// Scheduling with an identifier that is in use replaces that notification.
const NOTIFICATION_ID = 'weekly-recap';
const ANDROID_CHANNEL_ID = 'weekly-recap';
const NOTIFICATION_TIME = { hour: 9, minute: 0 };

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (status === ExpoNotifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  // Android 13 and later report the status "denied" before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a notification without a channel. */
async function createAndroidChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Weekly recap',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function requestPermission(): Promise<PermissionStatus> {
  await createAndroidChannel();
  await ExpoNotifications.requestPermissionsAsync();
  return getPermissionStatus();
}

async function scheduleWeekly({ isoWeekday, title, body }: WeeklyNotification): Promise<void> {
  await createAndroidChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title, body },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: ANDROID_CHANNEL_ID,
      weekday: convertToTriggerWeekday(isoWeekday),
      ...NOTIFICATION_TIME,
    },
  });
}

function subscribeToTaps(listener: () => void): Unsubscribe {
  function handleTap(): void {
    // The library retains the last tap, which the next subscriber would receive again.
    ExpoNotifications.clearLastNotificationResponse();
    listener();
  }

  if (ExpoNotifications.getLastNotificationResponse()) {
    handleTap();
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    permission: { getStatus: getPermissionStatus, request: requestPermission },
    scheduleWeekly,
    cancelWeekly: () => ExpoNotifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
    subscribeToTaps,
  };
}

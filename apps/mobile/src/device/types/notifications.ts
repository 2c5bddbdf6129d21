import type { Permission } from './permission';
import type { Unsubscribe } from './unsubscribe';

/** `isoWeekday` is 1 for Monday and 7 for Sunday. The text is fixed when it is scheduled. */
export type WeeklyNotification = { isoWeekday: number; title: string; body: string };

/** The app has at most one scheduled notification. */
export type Notifications = {
  permission: Permission;
  /** Repeats `notification` each week at 09:00 local time, replacing the previous schedule. */
  scheduleWeekly: (notification: WeeklyNotification) => Promise<void>;
  cancelWeekly: () => Promise<void>;
  /** Calls `listener` once for each tap, including the tap that launched the app. */
  subscribeToTaps: (listener: () => void) => Unsubscribe;
};

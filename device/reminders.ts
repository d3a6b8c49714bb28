import type { Unsubscribe } from "./system";

export interface ReminderNotification {
  id: string;
  /** Epoch milliseconds. */
  triggerTime: number;
  title: string;
  body: string;
  /** The date, as YYYY-MM-DD, that a tap opens. */
  day: string;
}

export interface ReminderDevice {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already refused it. */
  requestPermission(): Promise<boolean>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports a tap from before the subscription, such as one that launched the app. */
  onNotificationPress(listener: (day: string) => void): Unsubscribe;
}

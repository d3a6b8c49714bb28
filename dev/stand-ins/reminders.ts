import mitt from "mitt";
import { createStore } from "zustand/vanilla";

import type { ReminderDevice, ReminderNotification } from "@/device/reminders";

import { simulator } from "../simulator";

export const scheduledNotifications = createStore<ReminderNotification[]>(() => []);
export const notificationEvents = mitt<{ press: string }>();

function listOtherNotifications(id: string): ReminderNotification[] {
  return scheduledNotifications.getState().filter((notification) => notification.id !== id);
}

export function createBrowserReminderDevice(): ReminderDevice {
  const hasPermission = async (): Promise<boolean> => !simulator.getState().arePermissionsDenied;
  return {
    hasPermission,
    requestPermission: hasPermission,
    getScheduledIds: async () => scheduledNotifications.getState().map(({ id }) => id),
    scheduleNotification: async (notification) =>
      scheduledNotifications.setState(
        [...listOtherNotifications(notification.id), notification],
        true,
      ),
    cancelNotification: async (id) =>
      scheduledNotifications.setState(listOtherNotifications(id), true),
    onNotificationPress(listener) {
      notificationEvents.on("press", listener);
      return () => notificationEvents.off("press", listener);
    },
  };
}

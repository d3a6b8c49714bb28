import type { ReminderNotification } from "@/device/reminders";

export function createFakeReminderDevice() {
  const scheduled = new Map<string, ReminderNotification>();
  const pressListeners = new Set<(day: string) => void>();
  const permission = { isGranted: true, isGrantedOnRequest: false, requestCount: 0 };
  return {
    permission,
    getScheduled: () => [...scheduled.values()],
    pressNotification: (day: string) => pressListeners.forEach((listener) => listener(day)),
    hasPermission: async () => permission.isGranted,
    async requestPermission() {
      permission.requestCount += 1;
      return (permission.isGranted ||= permission.isGrantedOnRequest);
    },
    getScheduledIds: async () => [...scheduled.keys()],
    async scheduleNotification(notification: ReminderNotification) {
      if (notification.triggerTime <= Date.now()) throw new Error("triggerTime is in the past");
      scheduled.set(notification.id, notification);
    },
    cancelNotification: async (id: string) => void scheduled.delete(id),
    onNotificationPress(listener: (day: string) => void) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
}

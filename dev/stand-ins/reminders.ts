import type { ReminderDevice } from "@/device/reminders";

export function createBrowserReminderDevice(): ReminderDevice {
  return {};
}

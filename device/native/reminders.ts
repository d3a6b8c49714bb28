import type { ReminderDevice } from "../reminders";

export function createReminderDevice(): ReminderDevice {
  return {};
}

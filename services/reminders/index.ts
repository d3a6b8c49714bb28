import type { Core } from "@/services/core";

export type Reminders = object;

export function createReminders(core: Core): Reminders {
  return core.device.reminders;
}

import type { Device } from "@/device";
import { systemClock } from "@/device/native/system";

import { createBrowserReminderDevice } from "./reminders";
import { createBrowserStorage } from "./storage";
import { createBrowserSystem } from "./system";

export function createBrowserDevice(): Device {
  return {
    clock: systemClock,
    system: createBrowserSystem(),
    storage: createBrowserStorage(),
    reminders: createBrowserReminderDevice(),
  };
}

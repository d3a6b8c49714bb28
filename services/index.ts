import type { Device } from "@/device";

import type { Core } from "./core";
import { openDatabase } from "./database";
import { createEnvironment } from "./environment";
import { createNotices } from "./notices";
import { createReminders, type Reminders } from "./reminders";

export interface Services extends Core {
  reminders: Reminders;
}

/** Opens the stored data and starts every service. None of them needs a mounted screen. */
export function createServices(device: Device): Services {
  const core: Core = {
    device,
    database: openDatabase(device),
    environment: createEnvironment(device),
    notices: createNotices(),
  };
  return { ...core, reminders: createReminders(core) };
}

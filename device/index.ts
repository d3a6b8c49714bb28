import type { ReminderDevice } from "./reminders";
import type { Storage } from "./storage";
import type { Clock, System } from "./system";

/** Everything that the services need from a phone. Each entry point builds one. */
export interface Device {
  clock: Clock;
  system: System;
  storage: Storage;
  reminders: ReminderDevice;
}

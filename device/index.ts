import type { Audio } from "./audio";
import type { Archives, Files, FileTransfer } from "./files";
import type { Display, Haptics, MediaSession, Volume } from "./inputs";
import type { ReminderDevice } from "./reminders";
import type { Storage } from "./storage";
import type { Clock, System } from "./system";
import type { WidgetHost } from "./widget";

/** Everything that the services need from a phone. Each entry point builds one. */
export interface Device {
  clock: Clock;
  system: System;
  storage: Storage;
  mediaSession: MediaSession;
  volume: Volume;
  haptics: Haptics;
  display: Display;
  audio: Audio;
  files: Files;
  archives: Archives;
  fileTransfer: FileTransfer;
  reminders: ReminderDevice;
  /** Null on iOS, which has no widget. */
  widget: WidgetHost | null;
}

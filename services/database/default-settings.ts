import type { System } from "@/device/system";

import { settingsSchema, type Settings } from "./schemas";

export const REFERENCE_LOCATION: Settings["location"] = {
  lat: 28.6356,
  lon: 77.2244,
  tz: "Asia/Kolkata",
  label: "New Delhi",
};

export function createDefaultSettings(platform: System["platform"]): Settings {
  return settingsSchema.parse({
    numberFormat: "auto",
    remindersOn: false,
    reminderTime: "19:00",
    location: REFERENCE_LOCATION,
    haptics: true,
    // App Store guideline 2.5.9 objects to repurposed volume buttons.
    volumeKeys: platform === "android",
    mediaButtons: true,
    widgetMantraId: null,
  });
}

import { createSystem } from "@/device/native/system";
import type { System } from "@/device/system";
import { version } from "@/package.json";

import { simulator } from "../simulator";

export function createBrowserSystem(): System {
  return {
    ...createSystem(),
    appVersion: version,
    fixedDateTimeZone: null,
    isForeground: () => !simulator.getState().isLocked,
    onForegroundChange: (listener) =>
      simulator.subscribe(({ isLocked }, previous) => {
        if (isLocked !== previous.isLocked) listener(!isLocked);
      }),
    // Stands for the user granting the permission in the system settings.
    openAppSettings: async () => simulator.setState({ arePermissionsDenied: false }),
  };
}

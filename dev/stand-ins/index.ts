import { createStore } from "zustand/vanilla";

import type { Device } from "@/device";
import type { HapticPattern } from "@/device/inputs";
import { audio } from "@/device/native/audio";
import { systemClock } from "@/device/native/system";

import { simulator } from "../simulator";
import { createBrowserFiles } from "./files";
import { createBrowserMediaSession } from "./media-session";
import { createBrowserReminderDevice } from "./reminders";
import { createBrowserStorage } from "./storage";
import { createBrowserSystem } from "./system";
import { createSimulatedVolume } from "./volume";
import { browserWidgetHost } from "./widget";

export const volume = createSimulatedVolume();

/** Effects that a browser cannot produce, for the drawer to display. */
export const outputs = createStore<{ lastHaptic: HapticPattern | null; isKeptAwake: boolean }>(
  () => ({
    lastHaptic: null,
    isKeptAwake: false,
  }),
);

export function createBrowserDevice(): Device {
  return {
    ...createBrowserFiles(),
    clock: systemClock,
    system: createBrowserSystem(),
    storage: createBrowserStorage(),
    mediaSession: createBrowserMediaSession(),
    volume,
    haptics: { play: (lastHaptic) => outputs.setState({ lastHaptic }) },
    display: { setKeepAwake: (isKeptAwake) => outputs.setState({ isKeptAwake }) },
    audio: {
      ...audio,
      requestMicrophonePermission: async () =>
        !simulator.getState().arePermissionsDenied && audio.requestMicrophonePermission(),
    },
    reminders: createBrowserReminderDevice(),
    widget: browserWidgetHost,
  };
}

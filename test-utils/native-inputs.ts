import { Platform } from "react-native";

import type { Device } from "@/device";
import { createServices } from "@/services";
import { startJapa } from "@/services/mantras";

import { addMantra } from "./app";
import { createFakeDevice } from "./fake-device";

export const PLATFORMS = ["android", "ios"] as const;

/** Opens the counter on `platform`, with real `adapters` in place of the fake ones. */
export async function launchWithAdapters(
  platform: (typeof PLATFORMS)[number],
  adapters: Partial<Device>,
) {
  jest.replaceProperty(Platform, "OS", platform);
  const fakeDevice = createFakeDevice({ platform });
  const app = createServices({ ...fakeDevice, ...adapters });
  const mantraId = addMantra(app);
  startJapa(app, mantraId);
  await jest.advanceTimersByTimeAsync(1000);
  return { ...app, fakeDevice, mantraId };
}

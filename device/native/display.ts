import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Dimensions } from "react-native";

import type { Display } from "../inputs";

const KEEP_AWAKE_TAG = "counter";
const MIN_TABLET_WIDTH = 600;

export const display: Display = {
  setKeepAwake(isAwake) {
    const request = isAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects when there is no activity, and then there is no screen to keep awake.
    request(KEEP_AWAKE_TAG).catch(() => {});
  },
};

/** The app config cannot do this: its portrait setting locks Android tablets too. */
export async function lockPhoneToPortrait(): Promise<void> {
  const { width, height } = Dimensions.get("screen");
  if (Math.min(width, height) < MIN_TABLET_WIDTH) await lockAsync(OrientationLock.PORTRAIT_UP);
}

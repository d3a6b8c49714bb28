import { Platform } from "react-native";
import { VolumeManager } from "react-native-volume-manager";

import type { Volume } from "../inputs";

/** Android truncates `level * stepCount` in float precision, which can lose a whole step. */
const ANDROID_ROUNDING_MARGIN = 0.001;

export const volume: Volume = {
  getLevel: async () => (await VolumeManager.getVolume()).volume,
  setLevel: (level) =>
    VolumeManager.setVolume(Platform.OS === "android" ? level + ANDROID_ROUNDING_MARGIN : level),
  async setSystemPanelHidden(isHidden) {
    // iOS reports levels only to an active audio session.
    if (isHidden && Platform.OS === "ios") await VolumeManager.setActive(true);
    await VolumeManager.showNativeVolumeUI({ enabled: !isHidden });
  },
  onLevelChange(listener) {
    // Android reports every stream, the ringer and calls included; iOS sends no type.
    const subscription = VolumeManager.addVolumeListener(({ volume: level, type = "music" }) => {
      if (type === "music") listener(level);
    });
    return () => subscription.remove();
  },
};

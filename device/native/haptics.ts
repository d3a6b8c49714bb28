import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";

import type { HapticPattern, Haptics } from "../inputs";

type LongPattern = Exclude<HapticPattern, "tick">;

/** Android alternates pauses and pulses. iOS lists only the pauses between fixed pulses. */
const VIBRATIONS_MS: Record<LongPattern, { android: number[]; ios: number[] }> = {
  mala: { android: [0, 350], ios: [0] },
  step: { android: [0, 250, 150, 250], ios: [0, 600] },
  saveFailed: { android: [0, 60, 60, 60, 60, 60, 60, 60], ios: [0, 450, 450] },
};

export const haptics: Haptics = {
  play(pattern) {
    if (pattern === "tick") {
      void impactAsync(ImpactFeedbackStyle.Medium);
    } else if (pattern === "mala" && Platform.OS === "ios" && AppState.currentState === "active") {
      void notificationAsync(NotificationFeedbackType.Success);
    } else {
      // iOS feedback generators are silent while locked, and Android's presets differ too little.
      Vibration.vibrate(VIBRATIONS_MS[pattern][Platform.OS === "ios" ? "ios" : "android"]);
    }
  },
};

import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, Linking, Platform } from "react-native";

import type { Clock, Locale, System } from "../system";

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};

function getLocale(): Locale {
  const [calendar] = getCalendars();
  return {
    regionCode: getLocales()[0].regionCode,
    timeZone: calendar.timeZone ?? "UTC",
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}

export function createSystem(): System {
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    appVersion: Constants.expoConfig?.version ?? "",
    // Hermes caches the time zone at launch, and React Native never resets that cache.
    fixedDateTimeZone: getLocale().timeZone,
    createId: randomUUID,
    getLocale,
    isForeground: () => AppState.currentState === "active",
    onForegroundChange: (listener) => {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(state === "active"),
      );
      return () => subscription.remove();
    },
    openAppSettings: () => Linking.openSettings(),
  };
}

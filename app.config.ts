// Lets this file import other TypeScript files.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { ARTWORK, PALETTES } from "./constants/palette";
import { version } from "./package.json";

const APP_ID = "app.smarani.japa";

/** Declared by the template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "ACCESS_NOTIFICATION_POLICY",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "READ_EXTERNAL_STORAGE",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

const widgetConfig: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: "Japa",
      label: "Smarani",
      description: "Count japa without opening the app",
      previewImage: "./assets/images/widget-preview.png",
      minWidth: "110dp",
      minHeight: "110dp",
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      // Android's minimum. The refresh after midnight resets the total to 0.
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const config: ExpoConfig = {
  name: "Smarani",
  slug: "smarani",
  scheme: "smarani",
  version,
  platforms: ["android", "ios"],
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  orientation: "default",
  updates: { enabled: false },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: ARTWORK.iconBackground,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 180,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission:
          "Smarani records your mantra so that you can loop it in your own voice. The recording stays on this device.",
        enableBackgroundPlayback: true,
      },
    ],
    [
      "expo-build-properties",
      // Notifee ships its Android core in a local Maven repository. The path is relative to android/app.
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
    ["react-native-android-widget", widgetConfig],
    ["./plugins/with-notification-icon.ts", { icon: "./assets/images/notification-icon.png" }],
    "./plugins/with-offline-release.ts",
  ],
};

export default config;

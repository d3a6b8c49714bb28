import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { memoizeOne } from "memoize-one";
import { createElement } from "react";
import { Platform } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import { AppRoot } from "@/components/shell/AppRoot";
import type { Device } from "@/device";
import { archives } from "@/device/native/archives";
import { audio } from "@/device/native/audio";
import { display, lockPhoneToPortrait } from "@/device/native/display";
import { fileTransfer } from "@/device/native/file-transfer";
import { files } from "@/device/native/files";
import { haptics } from "@/device/native/haptics";
import { createMediaSession, registerPlaybackService } from "@/device/native/media-session";
import { NativeDateTimeInput } from "@/device/native/NativeDateTimeInput";
import { NativeKeyCapture } from "@/device/native/NativeKeyCapture";
import { createReminderDevice } from "@/device/native/reminders";
import { openStorage } from "@/device/native/storage";
import { createSystem, systemClock } from "@/device/native/system";
import { volume } from "@/device/native/volume";
import type { DeviceUi } from "@/device/ui";
import { createServices } from "@/services";
import { handleWidgetTask, widgetHost } from "@/widget";

const device: Device = {
  clock: systemClock,
  system: createSystem(),
  storage: openStorage(),
  mediaSession: createMediaSession(),
  volume,
  haptics,
  display,
  audio,
  files,
  archives,
  fileTransfer,
  reminders: createReminderDevice(),
  widget: Platform.OS === "android" ? widgetHost : null,
};
const deviceUi: DeviceUi = {
  DateTimeInput: NativeDateTimeInput,
  KeyCapture: NativeKeyCapture,
  textScale: 1,
};
const routes = require.context("./app");

// The screens and the widget's headless task share one runtime, and so one set of services.
const getServices = memoizeOne(() => createServices(device));

registerPlaybackService();
if (device.widget) registerWidgetTaskHandler(async (task) => handleWidgetTask(getServices(), task));
registerRootComponent(() =>
  createElement(AppRoot, { routes, deviceUi, getServices, onMount: lockPhoneToPortrait }),
);

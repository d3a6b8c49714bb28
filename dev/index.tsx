import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { AppRoot } from "@/components/shell/AppRoot";
import type { DeviceUi } from "@/device/ui";
import { DeviceUiContext } from "@/providers/contexts";

import { Drawer } from "./drawer/Drawer";
import { LockScreen } from "./drawer/LockScreen";
import { registerKeyboardShortcuts } from "./keyboard-shortcuts";
import { getServices } from "./services";
import { simulator } from "./simulator";
import { BrowserDateTimeInput } from "./stand-ins/BrowserDateTimeInput";
import { BrowserKeyCapture } from "./stand-ins/BrowserKeyCapture";

const routes = require.context("../app");
const defaultUi: DeviceUi = {
  DateTimeInput: BrowserDateTimeInput,
  KeyCapture: BrowserKeyCapture,
  textScale: 1,
};
const largeTextUi: DeviceUi = { ...defaultUi, textScale: 2 };

function DevApp(): ReactElement {
  const { hasLargeText, isLocked } = useStore(simulator);
  return (
    <>
      <AppRoot
        routes={routes}
        deviceUi={hasLargeText ? largeTextUi : defaultUi}
        getServices={getServices}
      />
      <DeviceUiContext value={defaultUi}>
        {isLocked && <LockScreen />}
        <Drawer />
      </DeviceUiContext>
    </>
  );
}

registerKeyboardShortcuts();
registerRootComponent(DevApp);

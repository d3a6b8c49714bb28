import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { AppRoot } from "@/components/shell/AppRoot";
import type { DeviceUi } from "@/device/ui";
import { DeviceUiContext } from "@/providers/contexts";

import { Drawer } from "./drawer/Drawer";
import { getServices } from "./services";
import { simulator } from "./simulator";
import { BrowserDateTimeInput } from "./stand-ins/BrowserDateTimeInput";

const routes = require.context("../app");
const defaultUi: DeviceUi = { DateTimeInput: BrowserDateTimeInput, textScale: 1 };
const largeTextUi: DeviceUi = { ...defaultUi, textScale: 2 };

function DevApp(): ReactElement {
  const hasLargeText = useStore(simulator, (state) => state.hasLargeText);
  return (
    <>
      <AppRoot
        routes={routes}
        deviceUi={hasLargeText ? largeTextUi : defaultUi}
        getServices={getServices}
      />
      <DeviceUiContext value={defaultUi}>
        <Drawer />
      </DeviceUiContext>
    </>
  );
}

registerRootComponent(DevApp);

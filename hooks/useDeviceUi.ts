import { useContext } from "react";
import { useWindowDimensions } from "react-native";

import type { DeviceUi } from "@/device/ui";
import { DeviceUiContext } from "@/providers/contexts";

/** Width, in units of unscaled text, below which side-by-side content is stacked. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

export function useDeviceUi(): DeviceUi {
  const deviceUi = useContext(DeviceUiContext);
  if (!deviceUi) throw new Error("useDeviceUi requires a DeviceUiContext provider");
  return deviceUi;
}

/** Returns true when text is too large for the window to show two columns. */
export function useStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useDeviceUi().textScale) < MIN_SIDE_BY_SIDE_WIDTH;
}

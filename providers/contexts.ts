import { createContext } from "react";

import type { DeviceUi } from "@/device/ui";
import type { Services } from "@/services";

export const ServicesContext = createContext<Services | null>(null);
export const DeviceUiContext = createContext<DeviceUi | null>(null);

/** Limits text scaling inside a layout that cannot scroll. */
export const MaxTextScaleContext = createContext(Infinity);

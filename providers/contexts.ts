import { createContext } from "react";

import type { DeviceUi } from "@/device/ui";
import type { Services } from "@/services";

export const ServicesContext = createContext<Services | null>(null);
export const DeviceUiContext = createContext<DeviceUi | null>(null);

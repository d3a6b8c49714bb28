import { ExpoRoot } from "expo-router";
import { useState, type ComponentProps, type ReactElement } from "react";

import type { DeviceUi } from "@/device/ui";
import { DeviceUiContext, ServicesContext } from "@/providers/contexts";
import type { Services } from "@/services";

import { ErrorScreen } from "./ErrorScreen";

interface AppRootProps {
  routes: ComponentProps<typeof ExpoRoot>["context"];
  deviceUi: DeviceUi;
  getServices: () => Services;
}

type Startup = { services: Services } | { error: unknown };

function startServices(getServices: () => Services): Startup {
  try {
    return { services: getServices() };
  } catch (error) {
    return { error };
  }
}

/** The root that both entry points render, each with its own device. */
export function AppRoot({ routes, deviceUi, getServices }: AppRootProps): ReactElement {
  const [startup, setStartup] = useState(() => startServices(getServices));
  return (
    <DeviceUiContext value={deviceUi}>
      {"services" in startup ? (
        <ServicesContext value={startup.services}>
          <ExpoRoot context={routes} />
        </ServicesContext>
      ) : (
        <ErrorScreen error={startup.error} retry={() => setStartup(startServices(getServices))} />
      )}
    </DeviceUiContext>
  );
}

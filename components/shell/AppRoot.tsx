import { ExpoRoot } from "expo-router";
import { memo, useEffect, useState, type ComponentProps, type ReactElement } from "react";

import type { DeviceUi } from "@/device/ui";
import { DeviceUiContext, ServicesContext } from "@/providers/contexts";
import type { Services } from "@/services";

import { ErrorScreen } from "./ErrorScreen";

interface AppRootProps {
  routes: ComponentProps<typeof ExpoRoot>["context"];
  deviceUi: DeviceUi;
  getServices: () => Services;
  /** Runs for each new window. The process can be older, when the widget started it. */
  onMount?: () => unknown;
}

// ExpoRoot remounts every screen when it renders again.
const Router = memo(ExpoRoot);

type Startup = { services: Services } | { error: unknown };

function startServices(getServices: () => Services): Startup {
  try {
    return { services: getServices() };
  } catch (error) {
    return { error };
  }
}

/** The root that both entry points render, each with its own device. */
export function AppRoot({ routes, deviceUi, getServices, onMount }: AppRootProps): ReactElement {
  const [startup, setStartup] = useState(() => startServices(getServices));
  useEffect(() => void onMount?.(), [onMount]);
  return (
    <DeviceUiContext value={deviceUi}>
      {"services" in startup ? (
        <ServicesContext value={startup.services}>
          <Router context={routes} />
        </ServicesContext>
      ) : (
        <ErrorScreen error={startup.error} retry={() => setStartup(startServices(getServices))} />
      )}
    </DeviceUiContext>
  );
}

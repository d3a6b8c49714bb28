import { useStore } from "zustand";

import type { EnvironmentState } from "@/services/environment";

import { useServices } from "./useServices";

/** Returns today's date and the device's locale, and re-renders when they change. */
export function useEnvironment(): EnvironmentState {
  return useStore(useServices().environment.store);
}

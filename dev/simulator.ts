import { createStore } from "zustand/vanilla";

/** Conditions of the simulated phone. The drawer sets them and the stand-ins obey them. */
export interface SimulatorState {
  isLocked: boolean;
  isInCall: boolean;
  isStorageFull: boolean;
  arePermissionsDenied: boolean;
  isMediaSessionBlocked: boolean;
  hasLargeText: boolean;
}

export const simulator = createStore<SimulatorState>(() => ({
  isLocked: false,
  isInCall: false,
  isStorageFull: false,
  arePermissionsDenied: false,
  isMediaSessionBlocked: false,
  hasLargeText: false,
}));

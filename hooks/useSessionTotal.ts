import { useStore } from "zustand";

import { useServices } from "./useServices";

/** Returns the active session's total. The caller re-renders on every press, so keep it small. */
export function useSessionTotal(): number {
  return useStore(useServices().counting.store, ({ activeSession }) => activeSession?.total ?? 0);
}

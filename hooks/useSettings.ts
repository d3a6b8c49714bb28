import { useStore } from "zustand";

import type { Settings } from "@/services/database";

import { useAction } from "./useAction";
import { useServices } from "./useServices";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().database.store, (data) => data.settings[key]);
}

/** Returns a function that stores changed settings and reports success. */
export function useUpdateSettings(): (settings: Partial<Settings>) => boolean {
  const { database } = useServices();
  const runAction = useAction();
  return (settings) => runAction(() => database.commit({ settings }));
}

import { openStorage } from "@/device/native/storage";
import type { KeyValueStore, Storage } from "@/device/storage";

import { simulator } from "../simulator";

export function assertFreeSpace(): void {
  if (simulator.getState().isStorageFull) throw new Error("ENOSPC: simulated full storage");
}

function addFullStorageFault(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    set(key, value) {
      assertFreeSpace();
      store.set(key, value);
    },
  };
}

/** The real MMKV adapter, which uses localStorage in a browser. */
export function createBrowserStorage(): Storage {
  const { journal, history } = openStorage();
  return { journal: addFullStorageFault(journal), history: addFullStorageFault(history) };
}

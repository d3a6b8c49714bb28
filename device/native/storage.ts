import { createMMKV } from "react-native-mmkv";

import type { KeyValueStore, Storage } from "../storage";

function openKeyValueStore(id: string): KeyValueStore {
  // MMKV's default strategy discards the whole store after a checksum error.
  const mmkv = createMMKV({ id, recoveryStrategy: "recover-on-error" });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => {
      // MMKV returns false both for an absent key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV instance "${id}" failed to remove key "${key}"`);
      }
    },
    getKeys: () => mmkv.getAllKeys(),
  };
}

export function openStorage(): Storage {
  return { journal: openKeyValueStore("journal"), history: openKeyValueStore("history") };
}

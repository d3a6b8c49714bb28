import type { KeyValueStore, Storage } from "@/device/storage";

export type StorageDump = Record<keyof Storage, Record<string, string>>;

/** A disk that accepts `remainingWrites` more writes, then fails as a full or killed one does. */
export function createFakeDisk(remainingWrites = Infinity) {
  const disk = {
    remainingWrites,
    writeCount: 0,
    recordWrite() {
      if (disk.remainingWrites <= 0) throw new Error("ENOSPC: remainingWrites is 0");
      disk.remainingWrites -= 1;
      disk.writeCount += 1;
    },
  };
  return disk;
}

export type FakeDisk = ReturnType<typeof createFakeDisk>;

export function createMemoryStorage(disk: FakeDisk, dump?: StorageDump): Storage {
  function createMemoryStore(entries: Record<string, string> = {}): KeyValueStore {
    const values = new Map(Object.entries(entries));
    return {
      get: (key) => values.get(key),
      getKeys: () => [...values.keys()],
      set(key, value) {
        disk.recordWrite();
        values.set(key, value);
      },
      remove(key) {
        disk.recordWrite();
        values.delete(key);
      },
    };
  }
  return { journal: createMemoryStore(dump?.journal), history: createMemoryStore(dump?.history) };
}

export function dumpStorage(storage: Storage): StorageDump {
  const dumpStore = (store: KeyValueStore) =>
    Object.fromEntries(store.getKeys().map((key) => [key, store.get(key)!]));
  return { journal: dumpStore(storage.journal), history: dumpStore(storage.history) };
}

import { z } from "zod";

import type { KeyValueStore } from "@/device/storage";

export const writesSchema = z.record(z.string(), z.string().nullable());

/** Values by key; null removes the key. */
export type Writes = z.infer<typeof writesSchema>;

export class StorageWriteError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Failed to write storage key "${key}"`, { cause });
  }
}

/** Applies `writes` in order. Throws StorageWriteError at the first failure. */
export function applyWrites(store: KeyValueStore, writes: Writes): void {
  for (const [key, value] of Object.entries(writes)) {
    try {
      if (value === null) store.remove(key);
      else store.set(key, value);
    } catch (cause) {
      throw new StorageWriteError(key, cause);
    }
  }
}

/** Runs `write` and returns false if storage rejected it. Other errors propagate. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) return false;
    throw error;
  }
}

export interface TransactionalStore extends Pick<KeyValueStore, "get" | "getKeys"> {
  /** Stores all of `writes`, or none of them and throws StorageWriteError. */
  commit(writes: Writes): void;
  /** As `commit`, but a failure returns false; `writes` stay visible and join the next commit. */
  commitOrDefer(writes: Writes): boolean;
}

/**
 * Makes multi-key changes atomic with a write-ahead log of one record under `logKey`.
 * `loggedWrites` is that record as the previous process left it.
 */
export function createTransactionalStore(
  store: KeyValueStore,
  logKey: string,
  loggedWrites: Writes,
): TransactionalStore {
  let unappliedWrites = loggedWrites;

  function commit(writes: Writes): void {
    const merged = { ...unappliedWrites, ...writes };
    applyWrites(store, { [logKey]: JSON.stringify(merged) });
    // The log record is the commit point; a failure after it is repaired by the next commit.
    const isApplied = tryWrite(() => applyWrites(store, { ...merged, [logKey]: null }));
    unappliedWrites = isApplied ? {} : merged;
  }

  return {
    commit,
    commitOrDefer(writes) {
      const isCommitted = tryWrite(() => commit(writes));
      if (!isCommitted) unappliedWrites = { ...unappliedWrites, ...writes };
      return isCommitted;
    },
    get(key) {
      return key in unappliedWrites ? (unappliedWrites[key] ?? undefined) : store.get(key);
    },
    getKeys() {
      const keys = new Set([...store.getKeys(), ...Object.keys(unappliedWrites)]);
      return [...keys].filter((key) => unappliedWrites[key] !== null);
    },
  };
}

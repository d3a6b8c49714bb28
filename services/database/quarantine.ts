import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock } from "@/device/system";

import type { TransactionalStore, Writes } from "./transactions";

const UNREPORTED_PREFIX = "damaged/";
const REPORTED_PREFIX = "damaged-reported/";

/** Keeps the text of unreadable records outside every generation, so a restore retains it. */
export interface Quarantine {
  /** Original keys, without their generation, of records that the user has not acknowledged. */
  store: StoreApi<{ recordKeys: string[] }>;
  /**
   * Stores `text` as the damaged value of `recordKey`, atomically with `relatedWrites`.
   * Returns false if the write is deferred to the next commit.
   */
  addRecord(recordKey: string, text: string, relatedWrites?: Writes): boolean;
  acknowledgeRecords(): void;
}

export function createQuarantine(history: TransactionalStore, clock: Clock): Quarantine {
  const listUnreportedKeys = (): string[] =>
    history.getKeys().filter((key) => key.startsWith(UNREPORTED_PREFIX));
  const listRecordKeys = (): string[] =>
    listUnreportedKeys().map((key) => key.split("/").slice(2).join("/"));
  const store = createStore(() => ({ recordKeys: listRecordKeys() }));

  return {
    store,
    addRecord(recordKey, text, relatedWrites = {}) {
      const key = `${UNREPORTED_PREFIX}${clock.getTime()}/${recordKey}`;
      // Sessions are read during rendering, when subscribers must not be notified.
      void Promise.resolve().then(() => store.setState({ recordKeys: listRecordKeys() }));
      return history.commitOrDefer({ [key]: text, ...relatedWrites });
    },
    acknowledgeRecords() {
      const writes: Writes = {};
      for (const key of listUnreportedKeys()) {
        writes[key.replace(UNREPORTED_PREFIX, REPORTED_PREFIX)] = history.get(key) ?? "";
        writes[key] = null;
      }
      history.commit(writes);
      store.setState({ recordKeys: [] });
    },
  };
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { Device } from "@/device";
import type { MonthKey } from "@/services/dates";

import { createDefaultSettings } from "./default-settings";
import {
  createManifestWrites,
  findCurrentGeneration,
  FORMAT_VERSION,
  getKeyPrefix,
  getManifestKey,
  manifestSchema,
  NewerFormatError,
  removeOtherGenerations,
} from "./generations";
import { createQuarantine, type Quarantine } from "./quarantine";
import { readArchivedRuns, readData, readMonthSessions, type RecordSource } from "./reader";
import type { RoutineRun, Session } from "./schemas";
import { parseRecord, serializeChanges } from "./serialization";
import { applyChanges, type Changes, type Data } from "./tables";
import {
  applyWrites,
  createTransactionalStore,
  StorageWriteError,
  writesSchema,
} from "./transactions";

const TRANSACTION_LOG_KEY = "transaction";

/** A replacement dataset that is written beside the current one and is inert until activated. */
export interface StagedGeneration {
  generation: number;
  write(changes: Changes): void;
  activate(): void;
}

export interface Database {
  /** Stored data, without the presses that are still in the journal. */
  store: StoreApi<Data>;
  quarantine: Quarantine;
  getGeneration(): number;
  getSessions(month: MonthKey): Session[];
  /** Returns the archived runs of one month, or of all. */
  listArchivedRuns(month?: MonthKey): RoutineRun[];
  /** Stores all of `changes`, or none of them and throws StorageWriteError. */
  commit(changes: Changes): void;
  stageGeneration(): StagedGeneration;
  /** Frees the space of a replaced or never activated generation, as far as storage allows. */
  removeInactiveGenerations(): void;
}

/** Throws NewerFormatError, before any write, if a later release wrote the store. */
export function openDatabase(device: Pick<Device, "storage" | "clock" | "system">): Database {
  const rawHistory = device.storage.history;
  let generation = findCurrentGeneration(rawHistory);

  const manifest = parseRecord(manifestSchema, rawHistory.get(getManifestKey(generation)) ?? "");
  if (manifest && manifest.formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(manifest.formatVersion);
  }

  const logJson = rawHistory.get(TRANSACTION_LOG_KEY) ?? "{}";
  const loggedWrites = parseRecord(writesSchema, logJson);
  const history = createTransactionalStore(rawHistory, TRANSACTION_LOG_KEY, loggedWrites ?? {});
  const quarantine = createQuarantine(history, device.clock);
  if (!loggedWrites) quarantine.addRecord(TRANSACTION_LOG_KEY, logJson);
  if (!manifest) history.commitOrDefer(createManifestWrites(generation));
  removeOtherGenerations(rawHistory, generation);

  const defaultSettings = createDefaultSettings(device.system.platform);
  const getSource = (): RecordSource => ({
    history,
    keyPrefix: getKeyPrefix(generation),
    quarantine,
  });
  const store = createStore(() => readData(getSource(), defaultSettings));
  let sessionCache: Record<MonthKey, Session[]> = {};

  function commit(changes: Changes): void {
    const data = store.getState();
    history.commit(serializeChanges(getKeyPrefix(generation), changes, data.settings));
    Object.assign(sessionCache, changes.sessions);
    store.setState(applyChanges(data, changes));
  }

  function stageGeneration(): StagedGeneration {
    const stagedGeneration = generation + 1;
    const keyPrefix = getKeyPrefix(stagedGeneration);
    // Without its manifest in the raw store, the current generation could lose to a partial one.
    applyWrites(rawHistory, createManifestWrites(generation));
    if (!removeOtherGenerations(rawHistory, generation)) {
      throw new StorageWriteError(keyPrefix, "Keys of an unfinished restore remain");
    }
    return {
      generation: stagedGeneration,
      write: (changes) =>
        applyWrites(rawHistory, serializeChanges(keyPrefix, changes, defaultSettings)),
      activate: () => {
        applyWrites(rawHistory, createManifestWrites(stagedGeneration));
        generation = stagedGeneration;
        sessionCache = {};
        store.setState(readData(getSource(), defaultSettings));
      },
    };
  }

  return {
    store,
    quarantine,
    commit,
    stageGeneration,
    getGeneration: () => generation,
    getSessions: (month) => (sessionCache[month] ??= readMonthSessions(getSource(), month)),
    listArchivedRuns: (month) => readArchivedRuns(getSource(), month),
    removeInactiveGenerations: () => void removeOtherGenerations(rawHistory, generation),
  };
}

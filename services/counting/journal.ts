import type { KeyValueStore } from "@/device/storage";
import {
  applyWrites,
  getKeyPrefix,
  parseRecord,
  removeOtherGenerations,
  tryWrite,
  type Database,
  type Session,
} from "@/services/database";

import { addPressToSession, pressSchema, type Press } from "./press";

/** A press and its session up to that press, which makes undo a constant-time pop. */
interface JournalEntry {
  press: Press;
  session: Session;
}

/** Presses that are not in history yet. Changes take effect in memory at once; `flush` stores them. */
interface Journal {
  /** Returns the newest entry of each session, in order of the sessions' first presses. */
  listLatestEntries(): JournalEntry[];
  getLatestEntry(sessionId: string): JournalEntry | undefined;
  getLastSequence(): number;
  append(press: Omit<Press, "sequence">): Press;
  removeLatestPress(sessionId: string): void;
  /** Stores pending changes in order. Returns false if some remain unsaved. */
  flush(): boolean;
  /** Forgets every press. Call only after history holds them. */
  clear(): void;
}

function readPresses(store: KeyValueStore, keyPrefix: string, database: Database): Press[] {
  const presses: Press[] = [];
  for (const key of store.getKeys().filter((storedKey) => storedKey.startsWith(keyPrefix))) {
    const json = store.get(key) ?? "";
    const press = parseRecord(pressSchema, json);
    if (press) {
      presses.push(press);
    } else if (database.quarantine.addRecord(`presses/${key.slice(keyPrefix.length)}`, json)) {
      tryWrite(() => applyWrites(store, { [key]: null }));
    }
  }
  return presses.sort((a, b) => a.sequence - b.sequence);
}

export function openJournal(store: KeyValueStore, database: Database): Journal {
  const keyPrefix = getKeyPrefix(database.getGeneration());
  const entriesBySession = new Map<string, JournalEntry[]>();
  /** Unsaved changes by key; null is a removal. */
  const pendingWrites = new Map<string, string | null>();

  const getKey = (press: Press): string => `${keyPrefix}${press.sequence}`;

  function addEntry(press: Press): void {
    const entries = entriesBySession.get(press.sessionId) ?? [];
    entries.push({ press, session: addPressToSession(entries.at(-1)?.session, press) });
    entriesBySession.set(press.sessionId, entries);
  }

  /** A failure is harmless: the next launch recognises folded presses by their sequence. */
  function removeFoldedPresses(presses: Press[]): void {
    tryWrite(() =>
      applyWrites(store, Object.fromEntries(presses.map((press) => [getKey(press), null]))),
    );
  }

  removeOtherGenerations(store, database.getGeneration());
  const months = Object.values(database.store.getState().totals);
  const foldedSequence = Math.max(0, ...months.map((month) => month.lastSequence));
  const storedPresses = readPresses(store, keyPrefix, database);
  removeFoldedPresses(storedPresses.filter(({ sequence }) => sequence <= foldedSequence));
  storedPresses.filter(({ sequence }) => sequence > foldedSequence).forEach(addEntry);
  let lastSequence = Math.max(foldedSequence, storedPresses.at(-1)?.sequence ?? 0);

  return {
    listLatestEntries: () => [...entriesBySession.values()].flatMap((entries) => entries.slice(-1)),
    getLatestEntry: (sessionId) => entriesBySession.get(sessionId)?.at(-1),
    getLastSequence: () => lastSequence,
    append(fields) {
      lastSequence += 1;
      const press = { sequence: lastSequence, ...fields };
      addEntry(press);
      pendingWrites.set(getKey(press), JSON.stringify(press));
      return press;
    },
    removeLatestPress(sessionId) {
      const entry = entriesBySession.get(sessionId)?.pop();
      if (!entry) return;
      const key = getKey(entry.press);
      const wasUnsaved = pendingWrites.delete(key);
      if (!wasUnsaved) pendingWrites.set(key, null);
    },
    flush() {
      for (const [key, value] of pendingWrites) {
        if (!tryWrite(() => applyWrites(store, { [key]: value }))) return false;
        pendingWrites.delete(key);
      }
      return true;
    },
    clear() {
      removeFoldedPresses([...entriesBySession.values()].flat().map(({ press }) => press));
      entriesBySession.clear();
      pendingWrites.clear();
    },
  };
}

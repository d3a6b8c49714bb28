/** Synchronous string storage. `set` and `remove` throw when the change is not persisted. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getKeys(): string[];
}

export interface Storage {
  /** Presses of open sessions. Separate, so that a press never pays for rewriting history. */
  journal: KeyValueStore;
  history: KeyValueStore;
}

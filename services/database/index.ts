export * from "./cumulative-counts";
export * from "./daily-totals";
export { openDatabase, type Database } from "./database";
export { createDefaultSettings, REFERENCE_LOCATION } from "./default-settings";
export { getKeyPrefix, NewerFormatError, removeOtherGenerations } from "./generations";
export * from "./schemas";
export { parseRecord } from "./serialization";
export { applyChanges, findRecord, indexById, type Changes, type Data } from "./tables";
export { applyWrites, StorageWriteError, tryWrite } from "./transactions";

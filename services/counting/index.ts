export { createCounting } from "./counting";
export { deriveChanges, mergeJournal } from "./fold";
export { getMalaPosition } from "./mala";
export type { CounterSource } from "./press";
export type { ActiveSession, CounterPressEvent, Counting, CountingState } from "./types";

export { createAlmanac, type Almanac, type DayDetails } from "./almanac";
export * from "./coverage";
export * from "./format";
export { getHighlight } from "./highlight";
export * from "./listing";
export * from "./months";
export { OBSERVANCE_TYPES, type Observance, type ObservanceType, type Tradition } from "./types";

export { createAlmanac, type Almanac, type DayDetails } from "./almanac";
export * from "./coverage";
export { OBSERVANCE_TYPES, type Observance, type ObservanceType, type Tradition } from "./types";

// search.ts is imported directly, so that only the place picker loads the city list.
export * from "./active-location";
export * from "./coordinates";
export {
  findSchedule,
  formatTimeZone,
  getOffsetSchedule,
  getUtcOffsetMinutes,
  haveSameOffsets,
} from "./time-zones";
export type { Location } from "./types";

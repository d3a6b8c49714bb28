export const MAX_NAME_LENGTH = 80;
export const MAX_MALA_SIZE = 1008;
export const MAX_PRESS_STEP = 10_000;
export const MAX_VOW_TARGET = 100_000_000;
/** Upper bound of a typed count: a past session, a correction or a routine step. */
export const MAX_TYPED_COUNT = 100_000_000;
export const MAX_DAILY_GOAL_MALAS = 1000;
export const MAX_READING_TOTAL = 1_000_000;
export const MAX_RECORDING_SECONDS = 120;
export const MIN_PACE_INTERVAL_MS = 500;
export const MAX_PACE_INTERVAL_MS = 10_000;

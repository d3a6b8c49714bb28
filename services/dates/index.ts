export * from "./day-keys";
export * from "./format";
export * from "./local-time";

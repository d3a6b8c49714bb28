export * from "./day-keys";
export * from "./format";

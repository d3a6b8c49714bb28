export * from "./heat-map";
export * from "./summary";

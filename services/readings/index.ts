export * from "./form";
export * from "./records";

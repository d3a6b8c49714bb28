export * from "./form";
export * from "./japa";
export * from "./queries";
export * from "./records";

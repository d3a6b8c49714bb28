export * from "./corrections";
export * from "./form";
export * from "./queries";

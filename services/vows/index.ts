export * from "./form";
export * from "./progress";
export { isCountedByVow, reconcileVow } from "./reconcile";
export * from "./records";

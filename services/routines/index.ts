export { groupRunsByMonth } from "./archive";
export * from "./form";
export { deleteRoutine, listRoutines, listUnfinishedRuns, saveRoutine } from "./records";
export * from "./runner";
export * from "./steps";

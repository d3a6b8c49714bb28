import { shallow } from "zustand/vanilla/shallow";

import type { Core } from "@/services/core";
import {
  indexById,
  type Changes,
  type Data,
  type Routine,
  type RoutineRun,
  type RoutineStep,
} from "@/services/database";

import type { RoutineDraft } from "./form";

type StepReference = Pick<RoutineStep, "kind" | "refId">;

export function listRoutines({ routines }: Pick<Data, "routines">): Routine[] {
  return Object.values(routines).sort((a, b) => a.name.localeCompare(b.name));
}

export function listUnfinishedRuns(
  data: Pick<Data, "routineRuns">,
  routineId: string,
): RoutineRun[] {
  return Object.values(data.routineRuns).filter((run) => run.routineId === routineId && !run.done);
}

export function closeUnfinishedRuns(data: Data, routineIds: string[]): Record<string, RoutineRun> {
  const runs = routineIds.flatMap((routineId) => listUnfinishedRuns(data, routineId));
  return indexById(runs.map((run) => ({ ...run, done: true })));
}

/** A run refers to its steps by index, so changing the steps closes it. Its counts stay. */
function replaceSteps(data: Data, routines: Routine[]): Changes {
  const routineIds = routines.map(({ id }) => id);
  return { routines: indexById(routines), routineRuns: closeUnfinishedRuns(data, routineIds) };
}

/** Returns the changes that remove every step that uses the given mantra or reading. */
export function removeRoutineSteps(data: Data, { kind, refId }: StepReference): Changes {
  const isRemoved = (step: RoutineStep): boolean => step.kind === kind && step.refId === refId;
  const routines = Object.values(data.routines)
    .filter(({ steps }) => steps.some(isRemoved))
    .map((routine) => ({ ...routine, steps: routine.steps.filter((step) => !isRemoved(step)) }));
  return replaceSteps(data, routines);
}

/** Stores `draft` as a new routine, or over the routine `id`. Returns the id. */
export function saveRoutine(
  { database, device }: Core,
  draft: RoutineDraft,
  id = device.system.createId(),
): string {
  const data = database.store.getState();
  const routine = { ...draft, id };
  const previousSteps = data.routines[id]?.steps ?? [];
  const hasSameSteps =
    previousSteps.length === draft.steps.length &&
    previousSteps.every((step, index) => shallow(step, draft.steps[index]));
  database.commit(hasSameSteps ? { routines: { [id]: routine } } : replaceSteps(data, [routine]));
  return id;
}

export function deleteRoutine({ database }: Core, id: string): void {
  database.commit({
    routines: { [id]: null },
    routineRuns: closeUnfinishedRuns(database.store.getState(), [id]),
  });
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { Core } from "@/services/core";
import { tryWrite, type RoutineRun, type RoutineStep } from "@/services/database";
import { advanceReadingCyclically } from "@/services/readings/position";

import { archiveFinishedRuns } from "./archive";
import { closeUnfinishedRuns } from "./records";
import { describeStep, getStepCounts } from "./steps";

export interface OpenRun {
  runId: string;
  /** Equals the number of steps once the run has finished. */
  stepIndex: number;
}

/** Steps through a routine. It advances inside the press that meets a target, without a screen. */
export interface RoutineRunner {
  store: StoreApi<{ openRun: OpenRun | null }>;
  /** Stores a new run in place of any unfinished one, and returns its id. */
  createRun(routineId: string): string;
  /** Continues `runId` at its first incomplete step. */
  enterRun(runId: string): void;
  leaveRun(): void;
  skipStep(): void;
  /** Adds `unitCount` to the current reading step and to its reading. */
  markUnitsRead(unitCount: number): void;
}

export function createRoutineRunner(core: Core): RoutineRunner {
  const { database, counting, device } = core;
  const store = createStore<{ openRun: OpenRun | null }>(() => ({ openRun: null }));

  function getRunAndSteps(runId: string): { run: RoutineRun; steps: RoutineStep[] } {
    const { routineRuns, routines } = database.store.getState();
    const run = routineRuns[runId];
    return { run, steps: routines[run.routineId].steps };
  }

  function enterStep(runId: string, minStepIndex: number): void {
    const { run, steps } = getRunAndSteps(runId);
    const counts = getStepCounts(core, run);
    const foundIndex = steps.findIndex(
      (step, index) =>
        index >= minStepIndex &&
        (counts[index] ?? 0) < step.target &&
        describeStep(database.store.getState(), step).exists,
    );
    const done = run.done || foundIndex === -1;
    const stepIndex = done ? steps.length : foundIndex;

    if (stepIndex !== run.stepIndex || done !== run.done) {
      // If this write fails, the step is found again from the counts.
      tryWrite(() => database.commit({ routineRuns: { [runId]: { ...run, stepIndex, done } } }));
    }
    store.setState({ openRun: { runId, stepIndex } });

    const step = steps.at(stepIndex);
    if (step?.kind === "mantra") {
      const priorCount = counts[stepIndex] ?? 0;
      counting.openSession({
        mantraId: step.refId,
        step: { runId, stepIndex, target: step.target, priorCount },
      });
    } else {
      counting.endSession();
    }
  }

  function enterNextStep(): void {
    const { openRun } = store.getState();
    if (openRun) enterStep(openRun.runId, openRun.stepIndex + 1);
  }

  counting.events.on("press", ({ isStepComplete }) => isStepComplete && enterNextStep());
  database.store.subscribe(({ routines }, previous) => {
    // Only a restore changes the routines while a run is open.
    if (routines !== previous.routines) store.setState({ openRun: null });
  });

  return {
    store,
    skipStep: enterNextStep,
    createRun(routineId) {
      const id = device.system.createId();
      const startedAt = new Date(device.clock.getTime()).toISOString();
      const run = { id, routineId, startedAt, stepIndex: 0, done: false, readingCounts: {} };
      const closedRuns = closeUnfinishedRuns(database.store.getState(), [routineId]);
      const changes = archiveFinishedRuns(database);
      database.commit({
        ...changes,
        routineRuns: { ...changes.routineRuns, ...closedRuns, [id]: run },
      });
      return id;
    },
    enterRun: (runId) => enterStep(runId, getRunAndSteps(runId).run.stepIndex),
    leaveRun() {
      store.setState({ openRun: null });
      counting.endSession();
    },
    markUnitsRead(unitCount) {
      const { openRun } = store.getState();
      if (!openRun) return;
      const { runId, stepIndex } = openRun;
      const { run, steps } = getRunAndSteps(runId);
      const step = steps.at(stepIndex);
      if (step?.kind !== "reading") return;

      const reading = database.store.getState().readings[step.refId];
      const readingCounts = {
        ...run.readingCounts,
        [stepIndex]: (run.readingCounts[stepIndex] ?? 0) + unitCount,
      };
      database.commit({
        readings: { [reading.id]: advanceReadingCyclically(reading, unitCount, device.clock) },
        routineRuns: { [runId]: { ...run, stepIndex, readingCounts } },
      });
      enterStep(runId, stepIndex);
    },
  };
}

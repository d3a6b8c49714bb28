import { useLayoutEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import { CounterView } from "@/components/counter/CounterView";
import { useBeforeRemove } from "@/hooks/useBeforeRemove";
import { useServices } from "@/hooks/useServices";
import type { Data, Routine, RoutineRun } from "@/services/database";

import { ReadingStep } from "./ReadingStep";
import { RunSummary } from "./RunSummary";
import { StepStatus } from "./StepStatus";

interface RunScreenProps {
  data: Data;
  routine: Routine;
  run: RoutineRun;
}

/** Shows the step that the routine runner is on. */
export function RunScreen({ data, routine, run }: RunScreenProps): ReactElement | null {
  const { routineRunner } = useServices();
  const { openRun } = useStore(routineRunner.store);
  useLayoutEffect(() => routineRunner.enterRun(run.id), [routineRunner, run.id]);
  useBeforeRemove(routineRunner.leaveRun);

  if (openRun?.runId !== run.id) return null;
  const { stepIndex } = openRun;
  const step = routine.steps.at(stepIndex);
  if (!step) return <RunSummary routine={routine} run={run} />;

  const readCount = run.readingCounts[stepIndex] ?? 0;
  const stepStatus = (
    <StepStatus data={data} steps={routine.steps} stepIndex={stepIndex} readCount={readCount} />
  );
  if (step.kind === "mantra")
    return <CounterView mantra={data.mantras[step.refId]} stepStatus={stepStatus} />;
  return (
    <ReadingStep
      reading={data.readings[step.refId]}
      remainingCount={step.target - readCount}
      stepStatus={stepStatus}
    />
  );
}

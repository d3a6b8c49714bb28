import { z } from "zod";

import { MAX_TYPED_COUNT } from "@/constants/limits";
import type { Routine, RoutineStep } from "@/services/database";
import { createNameField, createNumberField } from "@/services/forms";
import type { NumberStyle } from "@/services/numbers";

export type RoutineDraft = Omit<Routine, "id">;

export interface RoutineFormValues {
  name: string;
  steps: (Omit<RoutineStep, "target"> & { target: string })[];
}

export function createRoutineFormSchema(
  style: NumberStyle,
): z.ZodType<RoutineDraft, RoutineFormValues> {
  const step = z.object({
    kind: z.enum(["mantra", "reading"]),
    refId: z.string(),
    target: createNumberField({ min: 1, max: MAX_TYPED_COUNT, style }),
  });
  return z.object({
    name: createNameField("Give your routine a name"),
    steps: z.array(step).min(1, "Add at least one step"),
  });
}

export function toRoutineFormValues(routine: Routine | undefined): RoutineFormValues {
  const { name = "", steps = [] } = routine ?? {};
  return { name, steps: steps.map((step) => ({ ...step, target: String(step.target) })) };
}

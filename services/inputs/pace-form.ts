import { z } from "zod";

import { MAX_PACE_INTERVAL_MS, MAX_TYPED_COUNT, MIN_PACE_INTERVAL_MS } from "@/constants/limits";
import { getMalaPosition, type ActiveSession } from "@/services/counting";
import { countUnitSchema, createNumberField, type CountUnit } from "@/services/forms";
import { toAsciiDigits, type NumberStyle } from "@/services/numbers";

const INTERVAL_MESSAGE = `Enter ${MIN_PACE_INTERVAL_MS / 1000} to ${MAX_PACE_INTERVAL_MS / 1000} seconds`;

interface PaceChoice {
  /** Milliseconds. */
  interval: number;
  quantity: number;
  unit: CountUnit;
}

type PaceFormValues = { interval: string; quantity: string; unit: CountUnit };

export function createPaceFormSchema(style: NumberStyle): z.ZodType<PaceChoice, PaceFormValues> {
  return z.object({
    interval: z
      .string()
      .overwrite((text) => toAsciiDigits(text.trim()).replace(",", "."))
      .regex(/^\d*\.?\d+$/, INTERVAL_MESSAGE)
      .transform((seconds) => Math.round(Number(seconds) * 1000))
      .pipe(
        z
          .number()
          .min(MIN_PACE_INTERVAL_MS, INTERVAL_MESSAGE)
          .max(MAX_PACE_INTERVAL_MS, INTERVAL_MESSAGE),
      ),
    quantity: createNumberField({ min: 1, max: MAX_TYPED_COUNT, style }),
    unit: countUnitSchema,
  });
}

/** Returns the session total at which pacing stops. The current mala is the first mala. */
export function getPaceTarget(
  { total, step }: ActiveSession,
  malaSize: number,
  { quantity, unit }: Omit<PaceChoice, "interval">,
): number {
  if (step) return step.target;
  if (unit === "repetitions") return total + quantity;
  return (getMalaPosition(total, malaSize).malaCount + quantity) * malaSize;
}
